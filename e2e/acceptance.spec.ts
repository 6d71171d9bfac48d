import { expectIn } from "./support/newcomer";
import { expect, test } from "./support/test";

async function enterUnitExample(student) {
  await student.enterUnit();
  await student.addGradedSubject("Maths", "2", "7");
  await student.addGradedSubject("Physics", "3", "15");
}

async function enterHalfGradedSubject(student, grade) {
  await student.start("university");
  await student.enterSubject();
  await student.choose("Percentages");
  await student.add("assessment", {
    "field.realGrade": grade,
    "field.weight.percent": "50",
  });
  await student.press("add.assessment");
  await expect(student.field("field.weight.percent")).toHaveValue("50");
  await student.saveSheet({ "field.name": "Final" });
}

async function openExamRules(student) {
  await student.tab("Rules");
  await student.flip("exam.title");
}

test.beforeEach(({ student }) => student.launch());

test("1. first launch", async ({ student }) => {
  await expect(student.text(student.t("disclaimer"))).toBeVisible();
  await student.choose("English");
  await student.start("university");
  await expect(student.text("Add your first semester")).toBeVisible();
  await expect(student.button("Add semester")).toBeVisible();
});

test("2. unit pass example", async ({ student }) => {
  await student.start("university");
  await enterUnitExample(student);
  await student.expectCard(
    "11.80",
    "Passed by compensation",
    "on the grades entered",
    "Offset by the average: Maths (7.00).",
  );
});

test("3. compensation off", async ({ student }) => {
  await student.start("university");
  await enterUnitExample(student);
  await student.tab("Rules");
  await student.flip("rule.compensateInUnit");
  await student.saveRules();
  await student.tab("Year");
  await student.expectCard(
    "11.80",
    "Failed",
    "Not passed, and not offset: Maths (7.00).",
  );
});

test("4. floor grade", async ({ student }) => {
  await student.start("university");
  await enterUnitExample(student);
  await student.tab("Rules");
  await student.fill({ "rule.floorGrade": "8" });
  await student.saveRules();
  await student.tab("Year");
  await student.expectCard(
    "Blocked by floor",
    "Floor of 8 missed: Maths (7.00).",
  );
});

test("5. imagined grade", async ({ student }) => {
  await enterHalfGradedSubject(student, "8");
  await student.open("Final");
  await student.saveSheet({ "field.imaginedGrade": "12" });
  await student.expectCard("10.00", "Simulated", "Real only: 8.00");
  await student.choose("Real only");
  await expect(student.card).not.toContainText("Simulated");
  await student.expectCard("8.00", "Failed", "so far");
});

test("6. percent validation", async ({ student, page }) => {
  await student.start("university");
  await student.enterSubject();
  await student.choose("Percentages");
  await student.add("assessment", { "field.weight.percent": "40" });
  await student.add("assessment", { "field.weight.percent": "40" });
  await expect(page.getByRole("alert")).toContainText("The weights total 80%");
});

test("7. needed average", async ({ student }) => {
  await enterHalfGradedSubject(student, "6");
  await student.tab("Priorities");
  await expectIn(student.row("Maths"), "14.00", "on Final", "Focus");
});

test("8. exam mode", async ({ student }) => {
  await student.start("secondary");
  await student.add("term");
  await student.open("Term 1");
  await student.add("subject");
  await student.open("Subject 1");
  await student.add("assessment", { "field.realGrade": "12" });
  await openExamRules(student);
  await student.fill({ "rule.ccWeightPct": "40", "rule.finalWeightPct": "60" });
  await student.saveRules();
  await student.press("exam.title");
  await student.add("paper", { "field.imaginedGrade": "14" });
  await student.expectCard("13.20", "Fairly good (12)");
});

test("9. exam weight sum", async ({ student, page }) => {
  await student.start("secondary");
  await openExamRules(student);
  await expect(student.button("Save")).toBeEnabled();
  await student.fill({ "rule.ccWeightPct": "50", "rule.finalWeightPct": "60" });
  await expect(student.button("Save")).toBeDisabled();
  await expect(page.getByRole("alert")).toHaveText(
    "The two percentages must total 100. They total 110%.",
  );
});

test("10. Arabic layout", async ({ student, page }) => {
  await student.start("university");
  await enterUnitExample(student);
  await student.tab("Settings");
  await student.choose("العربية");
  student.language = "ar";
  await Promise.all([page.waitForEvent("load"), student.press("restart.now")]);

  await student.open("S1", "Sciences");
  await student.expectCard(
    "11.80",
    student.status("passedByCompensation", "unit"),
  );
  await expect(page.locator("html")).toHaveAttribute("dir", "rtl");
  const back = await student.button(student.t("action.back")).boundingBox();
  expect(back.x).toBeGreaterThan(300);
});

test("11. offline persistence", async ({ student, page, context }) => {
  // A browser fetches Welcome's picture, which a phone has installed.
  await student.start("university");
  await expect(student.card).toBeVisible();
  await context.setOffline(true);
  await enterUnitExample(student);
  await student.expectCard("11.80");

  // A phone has the app installed. A browser has to load the page again.
  await context.setOffline(false);
  await page.reload();
  await student.open("S1", "Sciences");
  await student.expectCard("11.80");
  await expect(student.row("Maths")).toContainText("7.00");
  await expect(student.row("Physics")).toContainText("15.00");
});

test("12. undo delete", async ({ student }) => {
  await student.start("university");
  await student.enterSubject();
  await student.add("assessment", { "field.realGrade": "13" });
  await student.swipe(student.row("Assessment 1"), "left");
  await expect(student.row("Assessment 1")).toBeHidden();
  await student.expectCard("Add your first assessment");
  await student.press("action.undo");
  await expect(student.row("Assessment 1")).toBeVisible();
  await student.expectCard("13.00");
});
