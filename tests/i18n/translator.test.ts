import {
  LANGUAGES,
  LANGUAGE_PACKS,
  describeProblem,
  firstSupported,
  spellDay,
  spellMonth,
  translatorFor,
  translatorIn,
} from "@/i18n";
import { inSystem } from "../gradebook/profiles";

const DIRECTION_CONTROL = /\p{Bidi_Control}/u;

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
    expect(
      translatorFor("en").t("on.assessment", {
        name,
        count: 1,
        limit: 2,
      }),
    ).toBe(`on \u2068${name}\u2069`);
  },
);

test("every name is isolated, and figures only where directions mix", () => {
  const [arabic, french] = [translatorFor("ar"), translatorFor("fr")];
  expect(arabic.t("delete.title", { name: "Maths 2 (TD)" })).toContain(
    "\u2068Maths 2 (TD)\u2069",
  );
  expect(french.t("delete.title", { name: "رياضيات 2" })).toContain(
    "\u2068رياضيات 2\u2069",
  );
  expect(french.t("delete.title", { name: "Maths" })).toContain(
    "\u2068Maths\u2069",
  );
  expect(french.outOf("12,5", 20)).toBe("12,5\u00a0/\u00a020");
  expect(arabic.outOf("12.5", 20)).toBe("\u206612.5\u00a0/\u00a020\u2069");
  expect(arabic.percent(40)).toBe("\u206640%\u2069");
});

test.each(LANGUAGES)(
  "in %s, nothing in a name can turn the sentence around it",
  (language) => {
    const { t } = translatorFor(language);
    const sentence = (name) => t("on.assessment", { name });
    const basicPlane = Array.from({ length: 0x10000 }, (_, code) =>
      String.fromCharCode(code),
    );
    const controls = basicPlane.filter((each) => DIRECTION_CONTROL.test(each));
    expect(controls).toContain("\u202e");
    for (const control of controls) {
      expect(sentence(`Ma${control}ths${control}`)).toBe(sentence("Maths"));
      expect(sentence([`S1${control}`, "Maths"])).toBe(
        sentence(["S1", "Maths"]),
      );
    }
    for (const paragraph of "\n\r\x1c\x1d\x1e\x85\u2029") {
      expect(sentence(`A${paragraph}B`)).toBe(sentence("A B"));
    }
    expect(sentence("Maths")).toContain("\u2068Maths\u2069");
  },
);

test("a message that is stored as a name has no direction marks", () => {
  expect(
    translatorFor("ar").plain("default.year", { from: "2026", to: "2027" }),
  ).not.toMatch(DIRECTION_CONTROL);
});

test.each([
  [0.5, "lo "],
  [1, "l’"],
  [1.5, "l’"],
  [8, "l’"],
  [10, "il "],
  [11, "l’"],
  [18, "il "],
  [80, "l’"],
  [89.9, "l’"],
  [100, "il "],
  [110, "il "],
  [800, "l’"],
])("in Italian, %d per cent takes '%s'", (total, article) => {
  const italian = translatorFor("it");
  const spelled = article + italian.percent(total);
  expect(italian.thePercent(total)).toBe(spelled);
  expect(describeProblem(italian, { code: "percentSum", total })).toContain(
    ` ${spelled}`,
  );
});

test("where lower is better, a message takes its own wording if it has one, and a grade no maximum", () => {
  const { t, outOf } = translatorFor("en", { max: 5, lowerIsBetter: true });
  expect(t("say.justUnder", { limit: 4, figure: "4.004" })).toBe(
    "Just worse than 4 (4.004).",
  );
  expect(t("say.threshold", { limit: 4 })).toBe("The average must reach 4.");
  expect(outOf("3.66", 5)).toBe("3.66");
});

test("a message takes the first of its variants that the language has", () => {
  const { t } = translatorFor("en");
  const status = (...variants) =>
    t("status.passedByCompensation", {}, variants);
  expect(status("unit", "short")).toBe("Compensated");
  expect(status("unit")).toBe("Passed by compensation");
});

test.each([
  ["university", "twenty", "Within a unit"],
  ["university", "spain", "Within a course"],
  ["secondary", "spain", "Between subjects"],
])("a %s profile in %s has its own words", (type, system, expected) => {
  const { t } = translatorIn("en", inSystem(type, system));
  expect(t("rule.compensateInUnit")).toBe(expected);
});
