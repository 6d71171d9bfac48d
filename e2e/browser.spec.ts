// What only a browser does: keys, focus, and screens that measure 0 while they are hidden.
import {
  assessment,
  period,
  subject,
  unit,
  year,
} from "../scripts/years/builders";
import { ENGLISH_NAMES as names, schoolYear } from "../scripts/years/showcase";
import { expect, test } from "./support/test";

test("Enter works a tab, a switch and a radio button", async ({
  student,
  page,
}) => {
  await student.launch([schoolYear(names)]);
  const realOnly = page.getByRole("radio", { name: "Real only" });
  await realOnly.press("Enter");
  await expect(realOnly).toBeChecked();
  await page.getByRole("tab", { name: "Rules" }).press("Enter");
  const examMode = page.getByRole("switch", { name: student.t("exam.title") });
  await examMode.press("Enter");
  await expect(examMode).not.toBeChecked();
});

test("a sheet and a question over it take the focus, and give it back", async ({
  student,
  page,
}) => {
  await student.launch([schoolYear(names)]);
  await student.open(names.maths);
  const title = (name) => page.getByRole("heading", { name });
  await student.row(names.test).press("Enter");
  await expect(title(names.test)).toBeFocused();
  await student.fill({ "field.realGrade": "3" });
  await page.keyboard.press("Escape");
  await expect(title("Discard your changes?")).toBeFocused();
  await student.press("action.discard");
  await expect(student.row(names.test)).toBeFocused();
});

test("a unit of 30 subjects shows its rows after Back, though it was left while it was drawing them", async ({
  student,
  page,
}) => {
  await page.setViewportSize({ width: 375, height: 667 });
  const subjects = Array.from({ length: 30 }, (_, index) =>
    subject(`Subject ${index + 1}`, [assessment("Quiz", 12)]),
  );
  await student.launch([year("Y", [period("S1", [unit("U", subjects)])])]);
  await student.open("S1", "U");
  const row = student.row("Subject 24");
  // Scrolls on, and opens the row in the frame that first draws it.
  await student.row("Subject 1").evaluate(async (first) => {
    let list = first;
    while (getComputedStyle(list).overflowY !== "auto")
      list = list.parentElement;
    const find = () =>
      [...list.querySelectorAll("button")].find((button) =>
        button.textContent.includes("Subject 24"),
      );
    while (!find()) {
      list.scrollTop += 100;
      await new Promise(requestAnimationFrame);
    }
    find().scrollIntoView({ block: "center" });
    await new Promise(requestAnimationFrame);
    find().click();
  });
  await student.open("Quiz");
  await student.press("action.close");
  await student.press("action.back");
  // A tap waits for the row to stay in one place.
  await student.tap(row);
  await student.press("action.back");
  for (const number of [22, 24, 26])
    await expect(student.row(`Subject ${number}`)).toBeInViewport();
});
