import type { ExpoConfig } from "expo/config";
import { version } from "./package.json";

const APP_ID = "app.gradesimulation";

// Expo's template and its modules ask for these. The app uses none.
const UNUSED_PERMISSIONS = [
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.VIBRATE",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.WRITE_EXTERNAL_STORAGE",
];

// A development build loads its code from Metro, over the network.
const isDevelopmentBuild = process.env.APP_VARIANT === "development";

const config: ExpoConfig = {
  name: "Grade Simulation",
  slug: "grade-simulation",
  version,
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./src/assets/icon.png",
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    // Without these, the App Store lists English only and the system's menus stay English.
    infoPlist: {
      CFBundleLocalizations: ["fr", "en", "es", "it", "de", "zh-Hans", "ar"],
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    blockedPermissions: isDevelopmentBuild
      ? UNUSED_PERMISSIONS
      : [...UNUSED_PERMISSIONS, "android.permission.INTERNET"],
    adaptiveIcon: {
      foregroundImage: "./src/assets/adaptive-icon.png",
      monochromeImage: "./src/assets/adaptive-icon.png",
      backgroundColor: "#000000",
    },
  },
  web: { output: "single", favicon: "./src/assets/favicon.png" },
  // expo-localization's plugin stays out: its options reset the right-to-left flags at each launch.
  plugins: [
    // Built with Xcode 27, an app without the scene life cycle dies at launch.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    [
      "expo-splash-screen",
      {
        image: "./src/assets/splash-icon.png",
        imageWidth: 160,
        backgroundColor: "#FFFFFF",
        dark: { backgroundColor: "#000000" },
      },
    ],
  ],
  experiments: { reactCompiler: true },
};

export default config;
