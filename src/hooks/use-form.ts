import { useRef, useState } from "react";
import useLatestCallback from "use-latest-callback";
import { shallow } from "zustand/shallow";
import type { Form } from "@/gradebook";
import { describeProblem } from "@/i18n";
import { closeSheet } from "@/stores/sheet-store";
import { useTranslator } from "./use-translator";

type Update<Draft> = (earlier: Partial<Draft>) => Partial<Draft>;

interface FormOptions<Draft, Value> {
  /** It may change while the form is open. Fields that were not typed in follow it. */
  initial: Draft;
  /** Suggestions that depend on what was typed in other fields. */
  suggest?: (typed: Partial<Draft>) => Partial<Draft>;
  /** Which wording of a problem fits this form. */
  variant?: string;
  read: (draft: Draft) => Form<Value>;
  /** `typed` has only the fields that were typed in. `onSaved` is for the commit to call. */
  save: (
    value: Value,
    typed: Partial<Value>,
    onSaved: () => void,
  ) => Promise<unknown>;
  /** By default it closes the sheet. The form is left as it was typed, unless it is `kept`. */
  onSaved?: () => void;
  /** The text fields in view, in the order that the Next key takes them. The last one saves. */
  order?: (keyof Draft)[] | ((draft: Draft) => (keyof Draft)[]);
  /** Which fields show their problem while typing, without waiting for Save. */
  eager?: (field: string) => boolean;
  /** Where the typed values are kept, if they are to outlive the form. */
  kept?: [Partial<Draft>, (update: Update<Draft>) => void];
}

export interface FieldState<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
  /** Changes each time this field should take the focus. */
  focusRequest: number;
  /** How often Save has been refused, where this field has a problem. */
  refusals?: number;
  /** Whether the keyboard's Enter key moves on. */
  hasNext?: boolean;
  onEnter?: () => void;
}

type Handlers = Pick<FieldState<unknown>, "onChange" | "onEnter">;

/** Gives a field the same object while nothing in it changes, so that typing redraws one field only. */
function steadyFields<Key>(handlersOf: (key: Key) => Handlers) {
  const latest = new Map<Key, FieldState<unknown>>();
  return (key: Key, state: Omit<FieldState<unknown>, keyof Handlers>) => {
    const before = latest.get(key);
    const now = { ...(before ?? handlersOf(key)), ...state };
    if (before && shallow(before, now)) return before;
    latest.set(key, now);
    return now;
  };
}

/** Holds what is typed, untouched, and derives every message from it. */
export function useForm<Draft extends object, Value extends object>({
  initial,
  suggest,
  variant,
  read,
  save,
  onSaved = closeSheet,
  order: fieldsInView = [],
  eager = () => false,
  kept,
}: FormOptions<Draft, Value>) {
  const translator = useTranslator();
  const own = useState<Partial<Draft>>({});
  const [changes, setChanges] = kept ?? own;
  const [refusals, setRefusals] = useState(0);
  const [focus, setFocus] = useState({ count: 0, field: "" as PropertyKey });
  const [restarts, setRestarts] = useState(0);
  const isSaving = useRef(false);

  const draft: Draft = { ...initial, ...suggest?.(changes), ...changes };
  // After "Save and add another", an untouched form has nothing to save.
  const isIdle = restarts > 0 && Object.keys(changes).length === 0;
  const isDirty = (Object.keys(changes) as (keyof Draft)[]).some(
    (key) => draft[key] !== initial[key],
  );
  const order = Array.isArray(fieldsInView)
    ? fieldsInView
    : fieldsInView(draft);
  const form = read(draft);
  const shown = form.ok
    ? []
    : form.problems.filter(([key]) => refusals > 0 || eager(key));

  const change = useLatestCallback((fields: Partial<Draft>) =>
    setChanges((earlier) => ({ ...earlier, ...fields })),
  );
  const focusOn = (field: PropertyKey) =>
    setFocus(({ count }) => ({ count: count + 1, field }));

  function empty(): void {
    setRefusals(0);
    // What was typed during the write is still unsaved, and stays.
    setChanges((latest) => (latest === changes ? {} : latest));
  }

  async function trySave(then: () => void): Promise<void> {
    if (!form.ok) {
      setRefusals((count) => count + 1);
      return focusOn(form.problems[0]?.[0] ?? "");
    }
    if (isSaving.current) return;
    const typed = Object.entries(form.value).filter(([key]) => key in changes);
    isSaving.current = true;
    await save(form.value, Object.fromEntries(typed) as Partial<Value>, then);
    isSaving.current = false;
  }

  const submit = useLatestCallback(async () => {
    if (isIdle) return onSaved();
    await trySave(() => {
      if (kept) empty();
      onSaved();
    });
  });

  /** Saves, and stays open on its first field. */
  const submitAndRestart = useLatestCallback((onRestart: () => void) =>
    trySave(() => {
      empty();
      setRestarts((count) => count + 1);
      onRestart();
      focusOn(order[0] ?? "");
    }),
  );

  const fieldAfter = (key: keyof Draft) =>
    order.includes(key) ? order[order.indexOf(key) + 1] : undefined;
  const enter = useLatestCallback((key: keyof Draft) => {
    const next = fieldAfter(key);
    if (next !== undefined) focusOn(next);
    else if (order.includes(key)) void submit();
  });

  const [steady] = useState(() =>
    steadyFields((key: keyof Draft) => ({
      onChange: (value) => change({ [key]: value } as Partial<Draft>),
      onEnter: () => enter(key),
    })),
  );

  function field<Key extends keyof Draft>(key: Key) {
    const problem = shown.find(([name]) => name === key)?.[1];
    return steady(key, {
      value: draft[key],
      error: problem && describeProblem(translator, problem, { variant }),
      refusals: problem && refusals,
      focusRequest: focus.field === key ? focus.count : 0,
      hasNext: fieldAfter(key) !== undefined,
    }) as FieldState<Draft[Key]>;
  }

  return {
    draft,
    /** Null while a field has a problem. */
    value: form.ok ? form.value : null,
    isDirty,
    isIdle,
    restarts,
    /** The fields that have been typed in. */
    changes,
    field,
    change,
    submit,
    submitAndRestart,
    discard: () => setChanges(() => ({})),
  };
}
