import { execSync } from "node:child_process";
import { readFileSync, readdirSync } from "node:fs";
import path from "node:path";
import { LANGUAGES } from "@/i18n";

function run(command) {
  const env = {
    ...process.env,
    APP_VARIANT: "",
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
  };
  return JSON.parse(
    execSync(command, { env, encoding: "utf8", maxBuffer: Infinity }),
  );
}

function nativeConfig() {
  const { android, ios } = run("npx expo config --type introspect --json")
    ._internal.modResults;
  const { manifest } = android.manifest;
  const permissions = (isRemoved) =>
    manifest["uses-permission"]
      .filter(({ $ }) => ($["tools:node"] === "remove") === isRemoved)
      .map(({ $ }) => $["android:name"]);
  return {
    asked: permissions(false),
    removed: permissions(true),
    application: manifest.application[0].$,
    infoPlist: ios.infoPlist,
  };
}

const release = nativeConfig();

test("a release asks for no permission, and is not backed up", () => {
  expect(release.asked).toEqual([]);
  expect(release.application["android:allowBackup"]).toBe("false");
  expect(
    Object.keys(release.infoPlist).filter((key) =>
      key.endsWith("UsageDescription"),
    ),
  ).toEqual([]);
});

test("a release shows no file to the Files app or to a computer", () => {
  expect(release.infoPlist.UIFileSharingEnabled).toBeFalsy();
  expect(release.infoPlist.LSSupportsOpeningDocumentsInPlace).toBeFalsy();
});

test("a release may be laid out from right to left", () => {
  expect(release.application["android:supportsRtl"]).toBe("true");
});

test("a development build unblocks INTERNET, and differs in nothing else", () => {
  function configOf(variant) {
    jest.resetModules();
    jest.replaceProperty(process, "env", {
      ...process.env,
      APP_VARIANT: variant,
    });
    const config = jest.requireActual("../../app.config").default;
    jest.restoreAllMocks();
    return config;
  }
  const development = configOf("development");
  development.android.blockedPermissions.push("android.permission.INTERNET");
  expect(development).toEqual(configOf(""));
});

test("a release removes every permission that a native dependency declares", () => {
  const autolinking = (command) =>
    run(`npx expo-modules-autolinking ${command} --platform android --json`);
  const folders = [
    "node_modules/react-native/ReactAndroid",
    ...autolinking("resolve").modules.flatMap(({ projects }) =>
      projects.map(({ sourceDir }) => sourceDir),
    ),
    ...Object.values(autolinking("react-native-config").dependencies).map(
      ({ platforms }) => platforms.android.sourceDir,
    ),
  ];
  expect(folders.map((folder) => path.basename(path.dirname(folder)))).toEqual(
    expect.arrayContaining([
      "expo-document-picker",
      "expo-file-system",
      "expo-sharing",
      "slider",
    ]),
  );
  const declared = folders.flatMap((folder) =>
    readdirSync(folder, { recursive: true })
      .filter((file) =>
        /^src[\\/](main|release)[\\/]AndroidManifest\w*\.xml$/.test(file),
      )
      .flatMap((file) => [
        ...readFileSync(path.join(folder, file), "utf8").matchAll(
          /<uses-permission[^>]*android:name="([^"]+)"/g,
        ),
      ])
      .map((match) => match[1]),
  );
  // expo-file-system, which comes with Expo, declares this one: the search does find things.
  expect(declared).toContain("android.permission.INTERNET");
  expect(declared.filter((name) => !release.removed.includes(name))).toEqual(
    [],
  );
});

describe("on iOS", () => {
  const { infoPlist } = release;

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
});
