import type { ColourName } from "@/constants/theme";

// Written out in full, since Tailwind finds classes by reading the source.
export const TEXT_COLOUR = {
  ink: "text-ink",
  muted: "text-muted",
  page: "text-page",
  "on-accent": "text-on-accent",
  pass: "text-pass",
  offset: "text-offset",
  warn: "text-warn",
  fail: "text-fail",
  imagined: "text-imagined",
} satisfies Partial<Record<ColourName, string>>;

export type TextColour = keyof typeof TEXT_COLOUR;

export const TINT = {
  muted: "bg-line",
  pass: "bg-pass-tint",
  offset: "bg-offset-tint",
  warn: "bg-warn-tint",
  fail: "bg-fail-tint",
  imagined: "bg-imagined-tint",
} satisfies Partial<Record<TextColour, string>>;

export type Tone = keyof typeof TINT;
