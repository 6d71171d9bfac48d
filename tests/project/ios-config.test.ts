import { execSync } from "node:child_process";
import { LANGUAGES } from "@/i18n";

const { infoPlist } = JSON.parse(
  execSync("npx expo config --type introspect --json", {
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    encoding: "utf8",
    maxBuffer: Infinity,
  }),
)._internal.modResults.ios;

test("the app has the scene life cycle", () => {
  expect(
    infoPlist.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication,
  ).toEqual([
    expect.objectContaining({ UISceneDelegateClassName: expect.any(String) }),
  ]);
});

test("every language of the app is declared, by Apple's code for it", () => {
  expect([...infoPlist.CFBundleLocalizations].sort()).toEqual(
    LANGUAGES.map((code) => (code === "zh" ? "zh-Hans" : code)).sort(),
  );
});

test("the export question is answered", () => {
  expect(infoPlist.ITSAppUsesNonExemptEncryption).toBe(false);
});
