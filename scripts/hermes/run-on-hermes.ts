import { transformSync } from "@babel/core";
import { buildSync } from "esbuild";
import { execFileSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

const BINARIES: Record<string, string> = {
  "linux x64": "linux64-bin/hermes",
  "darwin x64": "osx-bin/hermes",
  "win32 x64": "win64-bin/hermes.exe",
};

const machine = `${process.platform} ${process.arch}`;
const binary = BINARIES[machine];

/** Why Hermes cannot run on this machine, or null where it can. */
export const hermesMissing = binary
  ? null
  : `hermes-engine-cli has no binary for ${machine}`;

/** Runs a program that imports from the project's root and prints one JSON value. */
export function runOnHermes(program: string): unknown {
  const { outputFiles } = buildSync({
    stdin: { contents: program, resolveDir: process.cwd() },
    bundle: true,
    write: false,
  });
  // This Hermes has no classes and no block scope.
  const lowered = transformSync(outputFiles[0]!.text, {
    filename: "program.js",
    configFile: false,
    presets: [
      [
        "babel-preset-expo",
        { unstable_transformProfile: "hermes-v0", enableBabelRuntime: false },
      ],
    ],
  });
  const folder = mkdtempSync(path.join(tmpdir(), "hermes-"));
  try {
    const file = path.join(folder, "program.js");
    writeFileSync(file, lowered!.code!);
    const output = execFileSync(
      path.resolve("node_modules/hermes-engine-cli", binary!),
      ["-O", "-w", file],
      { encoding: "utf8", maxBuffer: Infinity },
    );
    return JSON.parse(output);
  } finally {
    rmSync(folder, { recursive: true });
  }
}
