import { PALETTES } from "@/constants/theme";

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const HUES = ["pass", "offset", "warn", "fail", "imagined"];
const PAIRS = [
  ...["ink", "muted", ...HUES].flatMap((text) =>
    ["page", "surface", "raised"].map((ground) => [text, ground]),
  ),
  ...HUES.map((hue) => [hue, `${hue}-tint`]),
  ["muted", "line"],
  ["muted", "warn-tint"],
  ["on-accent", "accent"],
];

test.each(Object.entries(PALETTES))(
  "in the %s theme, all text reads at 4.5:1",
  (_, palette) => {
    const faint = PAIRS.filter((pair) => {
      const [dark, light] = pair
        .map((name) => luminance(palette[name]))
        .sort((a, b) => a - b);
      return (light + 0.05) / (dark + 0.05) < 4.5;
    });
    expect(faint).toEqual([]);
  },
);
