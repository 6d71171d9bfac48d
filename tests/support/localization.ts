export const phoneLanguages = { tags: ["en-GB"] };

export function getLocales() {
  return phoneLanguages.tags.map((languageTag) => ({ languageTag }));
}
