import type { Config } from "tailwindcss";
import plugin from "tailwindcss/plugin";
import { PALETTES, type Palette } from "./src/constants/theme";

const variables = (palette: Palette) =>
  Object.fromEntries(
    Object.entries(palette).map(([name, hex]) => [`--${name}`, hex]),
  );

export default {
  // The theme follows the media query below. With "media" here, NativeWind throws in the dev server's page.
  darkMode: "class",
  content: ["./src/**/*.{ts,tsx}"],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset ships no types
  presets: [require("nativewind/preset")],
  theme: {
    extend: {
      colors: Object.fromEntries(
        Object.keys(PALETTES.light).map((name) => [name, `var(--${name})`]),
      ),
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ":root": variables(PALETTES.light),
        "@media (prefers-color-scheme: dark)": {
          ":root": variables(PALETTES.dark),
        },
      }),
    ),
  ],
} satisfies Config;
