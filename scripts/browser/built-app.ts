import { chromium, type Browser, type Page } from "@playwright/test";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { join } from "node:path";
import sirv from "sirv";
import { defaultSettings } from "@/gradebook";
import { createStorage } from "@/services/storage";
import type { Profile } from "@/types/gradebook";
import type { Language } from "@/types/snapshot";
import { launchOptions } from "./chromium";

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
};

/** Serves a checkout's `dist/` on a free port of this machine. */
export async function serveBuild(checkout = ".") {
  const server = createServer(sirv(join(checkout, "dist")));
  await new Promise<void>((resolve) => server.listen(0, "127.0.0.1", resolve));
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}/`, close: () => server.close() };
}

export async function withBuiltApp<Result>(
  task: (browser: Browser, url: string) => Promise<Result>,
  checkout?: string,
): Promise<Result> {
  const server = await serveBuild(checkout);
  const browser = await chromium.launch(launchOptions());
  try {
    return await task(browser, server.url);
  } finally {
    await browser.close();
    server.close();
  }
}

/** Makes the page's first launch find these profiles, written by the app's own storage code. */
export async function seed(
  page: Page,
  profiles: Profile[],
  language: Language,
  rewriteProfile = (stored: string) => stored,
): Promise<void> {
  const entries: [string, string][] = [];
  const settings = defaultSettings(language);
  const recorder = {
    getAllKeys: async () => [],
    getItem: async () => null,
    setItem: async (key: string, value: string) =>
      void entries.push([
        key,
        key.includes("/profile/") ? rewriteProfile(value) : value,
      ]),
    multiRemove: async () => undefined,
  };
  await createStorage(recorder, () => settings).save({ settings, profiles });
  await page.addInitScript((pairs) => {
    if (localStorage.length > 0) return;
    for (const [key, value] of pairs) localStorage.setItem(key, value);
  }, entries);
}
