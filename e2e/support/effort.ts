import type { Page } from "@playwright/test";

/** Counts in the page what a task costs: touches and Next keys as taps, and writes to storage. */
export async function watchEffort(page: Page) {
  await page.addInitScript(() => {
    const effort = (window.effort = { taps: 0, writes: 0 });
    // Not on the window, which also hears the trial clicks that Playwright holds back.
    document.addEventListener("pointerdown", () => effort.taps++, true);
    document.addEventListener(
      "keydown",
      ({ key }) => {
        if (key === "Enter" || key === "Tab") effort.taps++;
      },
      true,
    );
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = function (...entry) {
      effort.writes++;
      setItem.apply(this, entry);
    };
  });

  return async function effortOf(task: () => Promise<unknown>) {
    await page.evaluate(() => {
      Object.assign(window.effort, { taps: 0, writes: 0 });
    });
    await task();
    return page.evaluate(() => window.effort);
  };
}
