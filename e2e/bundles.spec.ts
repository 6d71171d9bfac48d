import { expect, test } from "@playwright/test";
import { readFileSync } from "node:fs";

for (const platform of ["android", "ios"]) {
  test(`the ${platform} bundle has its styles in both themes, and one font`, () => {
    const { fileMetadata } = JSON.parse(
      readFileSync("dist/metadata.json", "utf8"),
    );
    const { bundle, assets } = fileMetadata[platform];
    // NativeWind compiles a phone's styles apart from the web's, and says nothing if they are empty.
    const code = readFileSync(`dist/${bundle}`, "utf8");
    expect(/"--page":\{light:"#ffffff",dark:"#000000"\}/.test(code)).toBe(true);
    expect(assets.filter(({ ext }) => ext === "ttf")).toHaveLength(1);
  });
}
