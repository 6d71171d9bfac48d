import { useState, type ReactNode } from "react";
import { TextButton } from "./text-button";

interface TuckedProps {
  label: string;
  isInUse: boolean;
  children: ReactNode;
}

/** Keeps a rule out of the way until it is asked for or in use. Once out, it stays out. */
export function Tucked({ label, isInUse, children }: TuckedProps) {
  const [isOut, setOut] = useState(isInUse);
  if (isInUse && !isOut) setOut(true);
  return isOut ? (
    children
  ) : (
    <TextButton icon="add" label={label} onPress={() => setOut(true)} />
  );
}
