import { test as base, expect } from "@playwright/test";
import { serveBuild } from "../../scripts/browser/built-app";
import { Student } from "./student";

/** Any page error, console error or outside request fails the test. */
export const test = base.extend<{ student: Student }, { appUrl: string }>({
  appUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads what a fixture needs from this pattern
    async ({}, provide) => {
      const server = await serveBuild();
      await provide(server.url);
      server.close();
    },
    { scope: "worker" },
  ],
  student: async ({ page, appUrl }, provide) => {
    const faults: string[] = [];
    page.on("pageerror", (error) => faults.push(String(error)));
    page.on("console", (message) => {
      if (message.type() === "error")
        faults.push(`${message.text()} (${message.location().url})`);
    });
    await page.route(
      (url) => !url.href.startsWith(appUrl),
      (route) => {
        faults.push(`Outside request: ${route.request().url()}`);
        return route.abort();
      },
    );
    await provide(new Student(page, appUrl));
    expect(faults).toEqual([]);
  },
});

export { expect };
