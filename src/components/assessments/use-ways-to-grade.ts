import type { ListHeadingProps } from "@/components/results";
import type { IconName } from "@/components/ui";
import {
  currentPeriods,
  dateOf,
  stillToCome,
  toResit,
  type Entry,
} from "@/gradebook";
import { useEvaluation } from "@/hooks/use-evaluation";
import { useOpenNode } from "@/hooks/use-open-node";
import { useTranslator } from "@/hooks/use-translator";
import { dotted, entryPath, spellDay } from "@/i18n";
import type { NodePath, Place, Slot } from "@/types/gradebook";

export interface WayToGrade {
  name: string[];
  note: string;
  icon: IconName;
  take: () => void;
}

/** A row is put into words only when it is drawn, since there can be hundreds. */
function section<Row>(
  title: string,
  rows: Row[],
  describe: (row: Row) => WayToGrade,
) {
  return rows.length > 0
    ? [{ title }, ...rows.map((row) => () => describe(row))]
    : [];
}

/** What is still to come, the subjects of the moment, and what could be sat again. */
export function useWaysToGrade(
  open: (slot: Slot) => void,
  add: (place: Place) => void,
): (ListHeadingProps | (() => WayToGrade))[] {
  const translator = useTranslator();
  const { t, name, number, language } = translator;
  const evaluation = useEvaluation();
  const openNode = useOpenNode();
  const toCome = stillToCome(evaluation);
  const firstToCome = new Map(
    [...toCome].reverse().map((entry) => [entry.nodes.at(-1)?.id, entry]),
  );

  function planned(entry: Entry): WayToGrade {
    const names = entryPath(translator, entry);
    const date = dateOf(entry);
    const { imaginedGrade } = entry.sitting;
    return {
      // "Exam" alone would not tell one row from the next.
      name: names.slice(-2),
      note: dotted([
        date && spellDay(date, language),
        entry.nodes.length > 0 ? name(names.slice(0, -2)) : t("level.exam"),
        imaginedGrade !== null &&
          `${t("grade.imagined")}: ${number(imaginedGrade)}`,
      ]),
      icon: "create-outline",
      take: () => open(entry.slot),
    };
  }

  /** It names what is to come there, or she might enter that a second time. */
  function unplanned({
    names,
    path,
  }: {
    names: string[];
    path: NodePath;
  }): WayToGrade {
    const entry = firstToCome.get(path.at(-1));
    return {
      name: names.slice(-1),
      note: dotted([
        name(names.slice(0, -1)),
        entry &&
          `${t("list.toCome")}: ${name(entryPath(translator, entry).slice(-1))}`,
      ]),
      icon: "add",
      take: () => add(path),
    };
  }

  const current = currentPeriods(evaluation).flatMap(({ period, subjects }) => {
    const title = t("list.unplanned", { name: period.name });
    return subjects.length > 0
      ? section(title, subjects, unplanned)
      : section(title, [period], ({ id }) => ({
          name: [translator.plain("add.subject")],
          note: "",
          icon: "chevron-forward",
          take: () => openNode("period", [id]),
        }));
  });
  const resits = section(
    t("add.resit"),
    toResit(evaluation),
    ({ kind, path, names }) => ({
      name: names.slice(-1),
      note: name(names.slice(0, -1)),
      icon: "chevron-forward",
      take: () => openNode(kind, path),
    }),
  );
  // With nothing to come, a new grade is most likely a resit's.
  return toCome.length > 0
    ? [...section(t("list.toCome"), toCome, planned), ...current, ...resits]
    : [...resits, ...current];
}
