const ESM_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "nativewind",
  "make-plural",
  "nanoid",
  "react-error-boundary",
];

const shared = {
  transformIgnorePatterns: [
    `/node_modules/(?!${ESM_PACKAGES.join("|")})`,
    "/node_modules/react-native-reanimated/plugin/",
  ],
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/src/$1",
    "^@react-native-async-storage/async-storage$":
      "<rootDir>/tests/support/async-storage.ts",
    "^expo-localization$": "<rootDir>/tests/support/localization.ts",
  },
};

/** The whole app, with the code and the React Compiler output that a phone runs. */
function phone(platform) {
  const caller = {
    name: "metro",
    bundler: "jest",
    platform,
    supportsReactCompiler: true,
  };
  return {
    ...shared,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/tests/app/*.test.tsx"],
    resolver: "react-native-worklets/jest/resolver",
    transform: { "\\.[jt]sx?$": ["babel-jest", { caller }] },
    moduleNameMapper: {
      ...shared.moduleNameMapper,
      "^expo-(document-picker|file-system|sharing)$":
        "<rootDir>/tests/support/phone-files.ts",
      "^react-native-gesture-handler$": "react-native-gesture-handler/src",
      "^react-native-gesture-handler/jest-utils$":
        "react-native-gesture-handler/src/jestUtils",
    },
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/tests/support/phone-setup.ts"],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: "logic",
      testMatch: ["<rootDir>/tests/**/*.test.ts"],
      setupFiles: ["<rootDir>/tests/support/phone-intl.ts"],
    },
    phone("ios"),
    phone("android"),
  ],
};
