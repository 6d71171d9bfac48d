const light = {
  page: "#FFFFFF",
  surface: "#F5F5F5",
  raised: "#FFFFFF",
  line: "#E5E5E5",
  track: "#D4D4D4",
  outline: "#8A8A8A",
  ink: "#171717",
  muted: "#525252",
  accent: "#FFAB00",
  "on-accent": "#171717",
  pass: "#166534",
  "pass-tint": "#DEF6E7",
  offset: "#1D4ED8",
  "offset-tint": "#E2ECFE",
  warn: "#92400E",
  "warn-tint": "#FEF0DA",
  fail: "#B91C1C",
  "fail-tint": "#FDE3E3",
  imagined: "#6D28D9",
  "imagined-tint": "#EEE7FE",
};

export type ColourName = keyof typeof light;
export type Palette = Record<ColourName, string>;

const dark: Palette = {
  page: "#000000",
  surface: "#0A0A0A",
  raised: "#171717",
  line: "#262626",
  track: "#333333",
  outline: "#737373",
  ink: "#FAFAFA",
  muted: "#A3A3A3",
  accent: "#FFAB00",
  "on-accent": "#171717",
  pass: "#4ADE80",
  "pass-tint": "#0F2F1B",
  offset: "#93C5FD",
  "offset-tint": "#142239",
  warn: "#FBBF24",
  "warn-tint": "#39280A",
  fail: "#FCA5A5",
  "fail-tint": "#381616",
  imagined: "#C4B5FD",
  "imagined-tint": "#241A39",
};

/** The one source of colour: Tailwind turns each name into `bg-…`, `text-…` and `border-…`. */
export const PALETTES = { light, dark };

/** The bar's colours, in both themes. Too light for text. */
export const HUES = {
  pass: "#22C55E",
  offset: "#3B82F6",
  warn: "#F59E0B",
  fail: "#EF4444",
  imagined: "#8B5CF6",
  muted: "#8A8A8A",
};
