import { defineConfig } from "@playwright/test";
import { PHONE } from "./scripts/browser/built-app";
import { launchOptions } from "./scripts/browser/chromium";

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  // A test spends part of its time waiting between two taps.
  workers: "125%",
  forbidOnly: true,
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 10_000 },
  use: {
    ...PHONE,
    locale: "en-GB",
    reducedMotion: "reduce",
    actionTimeout: 15_000,
    launchOptions: launchOptions(),
  },
});
