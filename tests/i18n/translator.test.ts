import {
  LANGUAGE_PACKS,
  firstSupported,
  spellDay,
  spellMonth,
  translatorFor,
} from "@/i18n";

test.each([
  ["fr", "11,80", "6 janvier 2027", "janvier 2027"],
  ["en", "11.80", "6 January 2027", "January 2027"],
  ["es", "11,80", "6 de enero de 2027", "enero de 2027"],
  ["it", "11,80", "6 gennaio 2027", "gennaio 2027"],
  ["de", "11,80", "6. Januar 2027", "Januar 2027"],
  ["zh", "11.80", "2027年1月6日", "2027年1月"],
  ["ar", "11.80", "6 جانفي 2027", "جانفي 2027"],
])("%s spells %s and %s", (language, figure, day, month) => {
  expect(translatorFor(language).figure("11.80")).toBe(figure);
  expect(translatorFor(language).number(10_000)).toBe("10000");
  expect(spellDay("2027-01-06", language)).toBe(day);
  expect(spellMonth("2027-01-06", language)).toBe(month);
});

test.each([
  [["ar-DZ", "fr-FR"], "ar"],
  [["zh-Hant-TW"], "zh"],
  [["pt-BR", "fr-CA", "en-US"], "fr"],
  [["fil-PH", "ja-JP"], "en"],
])("a phone in %j starts in %s", (tags, language) => {
  expect(firstSupported(tags)).toBe(language);
});

test.each([
  [0, "zero"],
  [1, "one"],
  [2, "two"],
  [7, "few"],
  [11, "many"],
  [100, "other"],
])("an Arabic count of %d takes the form '%s'", (count, form) => {
  const template = LANGUAGE_PACKS.ar.messages["count.assessment"][form];
  expect(translatorFor("ar").t("count.assessment", { count })).toBe(
    template.replace("{count}", count),
  );
});

test("a missing message falls back to English, with English plurals", () => {
  const { messages } = LANGUAGE_PACKS.zh;
  const kept = messages["count.unit"];
  delete messages["count.unit"];
  const text = translatorFor("zh").t("count.unit", { count: 1 });
  messages["count.unit"] = kept;
  expect(text).toBe("1 unit");
});

test.each(["{count}", "{limit}", "$&", "$1", "<b>", "__proto__", "🎓"])(
  "the name %s stays as typed",
  (name) => {
    expect(translatorFor("en").t("need.floor", { name, limit: 8 })).toBe(
      `${name} must reach the floor of 8.`,
    );
  },
);

test("mixed text is isolated, and only where directions mix", () => {
  const [arabic, french] = [translatorFor("ar"), translatorFor("fr")];
  expect(arabic.t("delete.title", { name: "Maths 2 (TD)" })).toContain(
    "\u2068Maths 2 (TD)\u2069",
  );
  expect(french.t("delete.title", { name: "رياضيات 2" })).toContain(
    "\u2068رياضيات 2\u2069",
  );
  expect(french.t("delete.title", { name: "Maths" })).not.toContain("\u2068");
  expect(arabic.outOf("12.5", 20)).toBe("\u206612.5\u00a0/\u00a020\u2069");
  expect(arabic.percent(40)).toBe("\u206640%\u2069");
  expect(arabic.signed("-1.20")).toBe("\u2066−1.20\u2069");
  expect(french.signed("1.20")).toBe("+1,20");
});
