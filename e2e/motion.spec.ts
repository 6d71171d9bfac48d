import { year } from "../scripts/years/builders";
import { expect, test } from "./support/test";

for (const [reducedMotion, animations, outcome] of [
  ["no-preference", 1, "slides in"],
  ["reduce", 0, "appears at once"],
]) {
  test(`where motion is set to ${reducedMotion}, a sheet ${outcome} and takes the focus`, async ({
    student,
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await student.launch([year("L2", [])]);
    await page.evaluate(() => {
      window.animations = 0;
      document.addEventListener("animationstart", () => window.animations++);
    });
    await student.press("add.semester");
    await expect(student.field("field.name")).toBeFocused();
    await student.saveSheet();
    expect(await page.evaluate(() => window.animations)).toBe(animations);
  });
}
