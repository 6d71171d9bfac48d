// Looks up the words of what the engine has to say.
import type { Ask, LevelName, Remark } from "@/engine";
import type { Translator } from "./translator";

export function describeLevel(
  { t, name }: Translator,
  level: LevelName,
): string {
  return typeof level === "string" ? t(`above.${level}`) : name(level.name);
}

export function describeAsk(
  { t, name, needed }: Translator,
  { grade, maxScore, on, path }: Ask,
): string {
  const words = t(`ask.${on}`, { grade: needed(grade, maxScore), name: path });
  return on === "item" || path.length === 0
    ? words
    : `${words} (${name(path)})`;
}

export function describeRemark(translator: Translator, remark: Remark): string {
  const { t, name, list, figure, signed, thePercent } = translator;
  if ("causes" in remark) {
    const { code, causes, others, limit } = remark;
    const named = causes.map(({ path, average }) =>
      average ? `${name(path)} (${figure(average)})` : name(path),
    );
    const more = others > 0 ? [signed(`${others}`)] : [];
    return t(`say.${code}`, { causes: list([...named, ...more]), limit });
  }
  switch (remark.code) {
    case "pass.open":
    case "pass.wouldTake":
    case "target.open":
      return t(`say.${remark.code}`, {
        ask: describeAsk(translator, remark.ask),
      });
    case "band.open":
      return t("say.band.open", {
        band: t(`band.${remark.band}`),
        ask: describeAsk(translator, remark.ask),
      });
    case "level.stake":
      return t("say.level.stake", {
        level: describeLevel(translator, remark.level),
        ask: describeAsk(translator, remark.ask),
      });
    case "justUnder":
      return t("say.justUnder", {
        limit: remark.limit,
        average: figure(remark.average),
      });
    case "credits":
    case "debts":
      return t(`say.${remark.code}`, {
        earned: remark.earned,
        limit: remark.limit,
      });
    case "points":
      return t("say.points", { points: Number(remark.points) });
    case "off":
      return t("say.off", { rule: t(`rules.${remark.rule}`) });
    case "percentToCome":
      return t("say.percentToCome", { percent: thePercent(remark.percent) });
  }
  if ("level" in remark) {
    return t(`say.${remark.code}`, {
      level: describeLevel(translator, remark.level),
    });
  }
  return "limit" in remark
    ? t(`say.${remark.code}`, { limit: remark.limit })
    : t(`say.${remark.code}`);
}
