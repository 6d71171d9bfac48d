import "./phone-intl";

jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
// A build embeds the app's config, and Jest has no build.
jest.mock("expo-constants", () => {
  const real = jest.requireActual("expo-constants");
  const expoConfig = jest.requireActual("../../app.config").default;
  return {
    ...real,
    __esModule: true,
    default: { ...real.default, expoConfig },
  };
});
jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  reloadAppAsync: jest.fn(),
}));
