import type { Locator, Page } from "@playwright/test";
import { DOUBLE_TAP_MS, isSameSpot } from "@/stores/tap-store";

const lastTaps = new WeakMap<Page, { x: number; y: number; at: number }>();

/** Clicks, but first waits if the app would take that for the second half of a double tap. */
export async function tap(control: Locator): Promise<void> {
  const page = control.page();
  await control.click({ trial: true });
  const { x, y, width, height } = (await control.boundingBox())!;
  const spot = { x: x + width / 2, y: y + height / 2 };
  const last = lastTaps.get(page);
  if (last && isSameSpot(last, spot)) {
    await page.waitForTimeout(
      Math.max(0, last.at + DOUBLE_TAP_MS - Date.now()),
    );
  }
  await control.click();
  lastTaps.set(page, { ...spot, at: Date.now() });
}
