import { useRef, useState } from "react";
import type { Form } from "@/gradebook";
import { describeProblem } from "@/i18n";

import { useTranslator } from "./use-translator";

interface FormOptions<Draft, Value> {
  initial: Draft;
  /** Values that follow what was typed elsewhere, until they are typed themselves. */
  follow?: (typed: Partial<Draft>) => Partial<Draft>;
  read: (draft: Draft) => Form<Value>;
  /** Resolves to false if nothing was saved, and the draft then stays. */
  save: (value: Value) => Promise<boolean>;
  onSaved?: () => void;
  /** Shows problems while typing, without waiting for Save. */
  eager?: boolean;
}

export interface FieldState<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
  /** Changes each time a refused Save should bring this field into view. */
  focusRequest: number;
}

/** Holds what is typed, untouched, and derives every message from it. */
export function useForm<Draft extends object, Value>({
  initial,
  follow,
  read,
  save,
  onSaved,
  eager = false,
}: FormOptions<Draft, Value>) {
  const translator = useTranslator();
  const [changes, setChanges] = useState<Partial<Draft>>({});
  const [refusal, setRefusal] = useState({ count: 0, field: "" });
  const isSaving = useRef(false);

  const draft: Draft = { ...initial, ...follow?.(changes), ...changes };
  const form = read(draft);
  const shown = !form.ok && (eager || refusal.count > 0) ? form.problems : [];

  function field<Key extends keyof Draft>(key: Key): FieldState<Draft[Key]> {
    const problem = shown.find(([name]) => name === key)?.[1];
    return {
      value: draft[key],
      onChange: (value) =>
        setChanges((earlier) => ({ ...earlier, [key]: value })),
      error: problem && describeProblem(translator, problem),
      focusRequest: refusal.field === key ? refusal.count : 0,
    };
  }

  async function submit(): Promise<void> {
    if (!form.ok) {
      const [first = ""] = form.problems.map(([name]) => name);
      setRefusal(({ count }) => ({ count: count + 1, field: first }));
      return;
    }
    if (isSaving.current) return;
    isSaving.current = true;
    const isSaved = await save(form.value);
    isSaving.current = false;
    if (!isSaved) return;
    // What was typed during the write is still unsaved, and stays.
    setChanges((latest) => (latest === changes ? {} : latest));
    onSaved?.();
  }

  return {
    draft,
    isValid: form.ok,
    isDirty: (Object.keys(changes) as (keyof Draft)[]).some(
      (key) => draft[key] !== initial[key],
    ),
    field,
    submit,
    discard: () => setChanges({}),
  };
}
