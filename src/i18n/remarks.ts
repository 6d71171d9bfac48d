// Looks up the words of what the engine has to say.
import type { Ask, LevelName, Name, Remark } from "@/engine";
import type { Translator } from "./translator";

function spell({ plain }: Translator, path: Name[]): string[] {
  return path.map((name) =>
    typeof name === "string" ? name : plain(`default.${name.level}`, name),
  );
}

/** A level as the subject of a sentence, as what a figure is for, or as whose target it is. */
export function describeLevel(
  translator: Translator,
  level: LevelName,
  form: "above" | "for" | "goal" = "above",
  limit = 0,
  variants?: string[],
): string {
  const [kind, name] =
    typeof level === "string"
      ? [level]
      : ["named" as const, spell(translator, [level.name])];
  return translator.t(`${form}.${kind}`, { limit, name }, variants);
}

/** What a grade is to be scored on. */
export function describeOn(
  translator: Translator,
  { on, path, weight }: Ask,
  variants?: string[],
): string {
  const name = spell(translator, path);
  const words = on ? translator.t(`on.${on}`, { name, weight }, variants) : "";
  return on === "assessment" || path.length === 0
    ? words
    : `${words} (${translator.name(name)})`;
}

export function describeRemark(translator: Translator, remark: Remark): string {
  const { t, name, list, figure, needed, formula, thePercent, outOf, scale } =
    translator;
  const { code, ask, level, causes, others, limit, percent, band, rule } =
    remark;
  const named = causes?.map(
    ({ path, average }) =>
      name(spell(translator, path)) + (average ? ` (${figure(average)})` : ""),
  );
  // Without "or better", where a line has no room for it.
  const bare =
    ask &&
    (ask.maxScore === scale.max
      ? figure(ask.grade)
      : outOf(figure(ask.grade), ask.maxScore));
  const grade = ask && !remark.isShort ? needed(ask.grade, ask.maxScore) : bare;
  const variants = remark.isShort ? ["short"] : [];
  const on = ask && describeOn(translator, ask, variants);
  const params = {
    limit,
    grade,
    on,
    ask: ask?.on ? t("format.ask", { grade, on }) : grade,
    bare,
    figure: remark.figure && figure(remark.figure),
    percent: percent && thePercent(percent),
    band: band && t(`band.${band}`),
    rule: rule && t(`rule.${rule}`),
    causes:
      named && list([...named, ...(others ? [formula(`+${others}`)] : [])]),
    ...(level && {
      level: describeLevel(translator, level),
      for: describeLevel(translator, level, "for"),
      goal: describeLevel(translator, level, "goal", limit, variants),
    }),
  };
  return t(`say.${code}`, params, level ? [...variants, "named"] : variants);
}
