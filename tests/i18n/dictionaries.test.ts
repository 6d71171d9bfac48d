import * as categories from "make-plural/pluralCategories";
import ts from "typescript";
import { LANGUAGES, LANGUAGE_PACKS } from "@/i18n";

const english = LANGUAGE_PACKS.en.messages;
const formsOf = (message) =>
  typeof message === "string" ? { other: message } : message;
const paramsIn = (text) =>
  [
    ...new Set([...text.matchAll(/\{(\w+)\}/g)].map((match) => match[1])),
  ].sort();
const textsOf = (language) =>
  Object.values(LANGUAGE_PACKS[language].messages).flatMap((message) =>
    Object.values(formsOf(message)),
  );
const LOWER = ":lower";
const VARIANTS = [
  LOWER,
  ":named",
  ":courses",
  ":school",
  ":term",
  ":credits",
  ":resit",
];
const wordingsOf = (key) =>
  [key, ...VARIANTS.map((variant) => key + variant)].filter(
    (wording) => wording in english,
  );
const baseKeys = Object.keys(english).filter((key) => !key.includes(":"));
// A status may have a short form, and one that agrees with each level's noun.
const OPTIONAL = new RegExp(
  `^(status\\.\\w+):(${[
    "short",
    ...baseKeys.flatMap((key) => key.match(/^level\.(\w+)$/)?.[1] ?? []),
  ].join("|")})$`,
);
// A sentence may have a short form too, which can leave parameters out.
const BRIEF = /^((?:say|on|goal)\..+):short$/;
const required = (messages) =>
  Object.keys(messages).filter(
    (key) => !OPTIONAL.test(key) && !(key.match(BRIEF)?.[1] in english),
  );
const paramsOf = (key) => paramsIn(formsOf(english[key]).other);

describe.each(LANGUAGES)("%s", (language) => {
  const { messages } = LANGUAGE_PACKS[language];
  const entries = Object.entries(messages)
    .filter(([key]) => !BRIEF.test(key))
    .map(([key, message]) => [key.replace(OPTIONAL, "$1"), message]);

  test("has English's keys, and no other but variants of a status", () => {
    expect(required(messages)).toEqual(required(english));
    expect(entries.filter(([key]) => !(key in english))).toEqual([]);
  });

  test("has English's parameters in every form", () => {
    for (const [key, message] of entries) {
      for (const [form, text] of Object.entries(formsOf(message))) {
        // "One subject" and "two subjects" can be said without the figure.
        const spoken = ["zero", "one", "two"].includes(form) ? "{count}" : "";
        expect([key, form, paramsIn(text + spoken)]).toEqual([
          key,
          form,
          paramsOf(key),
        ]);
      }
    }
  });

  test("has its own plural forms, wherever English has plurals", () => {
    const forms = [...{ ...categories }[language].cardinal].sort();
    for (const [key, message] of entries) {
      expect([key, typeof message]).toEqual([key, typeof english[key]]);
      if (typeof message === "string") continue;
      expect([key, Object.keys(message).sort()]).toEqual([key, forms]);
    }
  });
});

test("each variant is a known one, and stands in for a key", () => {
  const known = baseKeys.flatMap(wordingsOf);
  expect(required(english).filter((key) => !known.includes(key))).toEqual([]);
});

test("each wording for where lower is better says neither above nor under", () => {
  const lower = Object.keys(english).filter((key) => key.endsWith(LOWER));
  // "Above" is also said of the levels above a subject.
  const comparing = /\b(under|higher|above (the|its))\b/i;
  expect(
    lower.filter((key) => comparing.test(JSON.stringify(english[key]))),
  ).toEqual([]);
});

test("French has a no-break space before a colon, a question mark and an exclamation mark", () => {
  const faulty = textsOf("fr").filter((text) => /(?<!\u00a0)[:?!]/.test(text));
  expect(faulty).toEqual([]);
});

test("Chinese has full-width punctuation", () => {
  const faulty = textsOf("zh").filter((text) => /[,:;?!()]|\.$/.test(text));
  expect(faulty).toEqual([]);
});

test("Arabic has Western digits, and starts in Arabic, since Android aligns by the first letter", () => {
  const faulty = textsOf("ar").filter(
    (text) =>
      /[٠-٩]/.test(text) ||
      /^\P{L}*[A-Za-z]/u.test(text.replace(/\{\w+\}/g, "")),
  );
  expect(faulty).toEqual([]);
});

const casesOf = (type) => (type.isUnion() ? type.types : [type]);

/** Each key that a call of `t` or `plain` can take, going by its type, and the parameters that it can pass. */
function callsInSource() {
  const config = ts.getParsedCommandLineOfConfigFile(
    "tsconfig.json",
    {},
    ts.sys,
  );
  const files = config.fileNames.filter((file) => /(^|\/)src\//.test(file));
  const program = ts.createProgram(files, config.options);
  const checker = program.getTypeChecker();
  const calls = [];
  function visit(node) {
    if (
      ts.isCallExpression(node) &&
      /(^|\.)(t|plain)$/.test(node.expression.getText())
    ) {
      const [key, params] = node.arguments.map((argument) =>
        checker.getTypeAtLocation(argument),
      );
      const passed = (params ? casesOf(params) : [])
        .flatMap((type) => type.getProperties())
        .map(({ name }) => name);
      for (const { value } of casesOf(key)) calls.push({ key: value, passed });
    }
    ts.forEachChild(node, visit);
  }
  files.forEach((file) => visit(program.getSourceFile(file)));
  return calls;
}

test("the source uses every key, and passes each one its parameters", () => {
  const calls = callsInSource();
  expect([...new Set(calls.map(({ key }) => key))].sort()).toEqual(
    [...baseKeys].sort(),
  );
  const lacking = calls.filter(({ key, passed }) =>
    wordingsOf(key)
      .flatMap(paramsOf)
      .some((name) => !passed.includes(name)),
  );
  expect(lacking).toEqual([]);
});
