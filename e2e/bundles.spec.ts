import { expect, test } from "@playwright/test";
import { spawnSync } from "node:child_process";
import { readFileSync, readdirSync, statSync } from "node:fs";
import path from "node:path";

const COMPILERS = {
  "linux x64": "linux64-bin/hermesc",
  "darwin x64": "osx-bin/hermesc",
  "darwin arm64": "osx-bin/hermesc",
  "win32 x64": "win64-bin/hermesc.exe",
};

const STYLES = "dist/_expo/static/css";

const machine = `${process.platform} ${process.arch}`;
const compiler = COMPILERS[machine];

const exported = (platform) =>
  JSON.parse(readFileSync("dist/metadata.json", "utf8")).fileMetadata[platform];

for (const platform of ["android", "ios"]) {
  test(`the ${platform} bundle has its styles in both themes, and one font`, () => {
    const { bundle, assets } = exported(platform);
    // NativeWind compiles a phone's styles apart from the web's, and says nothing if they are empty.
    const code = readFileSync(`dist/${bundle}`, "utf8");
    expect(/"--page":\{light:"#ffffff",dark:"#000000"\}/.test(code)).toBe(true);
    expect(assets.filter(({ ext }) => ext === "ttf")).toHaveLength(1);
  });

  test(`the ${platform} bundle has a style for each class that the browser has`, () => {
    const css = readdirSync(STYLES)
      .map((file) => readFileSync(`${STYLES}/${file}`, "utf8"))
      .join("");
    // Without a hyphen, it may be a word of a comment that Tailwind took for a class.
    const classes = [...css.matchAll(/[{}]\.((?:\\.|[\w-])+)/g)]
      .map(([, name]) => name.replaceAll("\\", ""))
      .filter((name) => name.includes("-") && !name.startsWith("web:"));
    const code = readFileSync(`dist/${exported(platform).bundle}`, "utf8");
    expect(classes).toContain("flex-row");
    expect(classes.filter((name) => !code.includes(`"${name}":{n:[`))).toEqual(
      [],
    );
  });

  test(`the ${platform} bundle compiles to Hermes bytecode`, () => {
    const reason = `hermes-compiler has no binary for ${machine}`;
    if (!compiler) console.warn(`Skipped: ${reason}.`);
    test.skip(!compiler, reason);

    const bytecode = test.info().outputPath("bundle.hbc");
    const { status, stderr } = spawnSync(
      path.resolve("node_modules/hermes-compiler/hermesc", compiler),
      [
        "-O",
        "-w",
        "-emit-binary",
        "-out",
        bytecode,
        `dist/${exported(platform).bundle}`,
      ],
      { encoding: "utf8", maxBuffer: Infinity },
    );
    expect(status, stderr).toBe(0);
    expect(statSync(bytecode).size).toBeGreaterThan(0);
  });
}
