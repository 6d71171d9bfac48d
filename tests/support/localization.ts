export const phoneLanguages = { tags: ["en-GB"] };

export function getLocales() {
  return phoneLanguages.tags.map((languageTag) => ({
    languageTag,
    regionCode: /-([A-Z]{2})$/.exec(languageTag)?.[1] ?? null,
  }));
}
