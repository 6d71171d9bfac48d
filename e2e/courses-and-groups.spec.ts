// From a fresh install: a course with its own assessments, and a subject with written and oral marks.
import { watchEffort } from "./support/effort";
import { expectIn, install, radio } from "./support/newcomer";
import { containing, exactly } from "./support/student";
import { expect, test } from "./support/test";

for (const [type, system, steps] of [
  ["university", undefined, ["semester", "unit", "unitSubject"]],
  ["university", "italyThirty", ["semester", "course"]],
  ["secondary", undefined, ["term", "subject"]],
]) {
  test(`the big button leads through ${steps.join(", ")} to the first grade`, async ({
    student,
    page,
  }) => {
    /** Nothing is calculated yet, and the step is the amber button. */
    async function takeStep(key: string) {
      const button = student.button(student.t(key));
      await expect(button).toHaveCSS("background-color", "rgb(255, 171, 0)");
      await expect(student.text(/target|To pass/)).toHaveCount(0);
      await student.tap(button);
    }
    await install(student, "en", type, system);
    for (const noun of steps) {
      await student.expectCard(student.t(`empty.${noun}`));
      await takeStep(`add.${noun}`);
      await student.saveSheet();
    }
    await takeStep("add.grade");
    await student.open(student.t(`default.${steps.at(-1)}`, { position: 1 }));
    await page.keyboard.type("19");
    await student.saveSheet();
    await student.expectCard("Year average", "19.00", "Set a target");

    // The second one needs no other screen either.
    await student.add(steps[1], { "field.overallGrade": "20" });
    await student.expectCard("Year average", "19.50");
  });
}

test.describe("in Spain", () => {
  test.use({ locale: "es-ES" });

  test("a course's main button adds its own assessments, so 4 and 7 pass it", async ({
    student,
  }) => {
    await install(student, "es", "university");
    await student.add("semester");
    await student.add("course", { "field.name": "Cálculo" });
    await student.open("Cálculo");
    await student.press("add.assessment");
    await student.saveAndAdd({
      "field.realGrade": "4",
      "field.name": "Parcial",
      "field.weight.subject": "40",
    });
    await student.saveSheet({
      "field.realGrade": "7",
      "field.name": "Final",
      "field.weight.subject": "60",
    });
    await student.expectCard(
      student.t("average.course"),
      "5,80",
      student.status("passed", "course"),
    );
    await student.press("action.back");
    await student.expectCard(
      "5,80",
      student.status("passed", "universityYear"),
      student.t("result.credits", { earned: 6, count: 6 }),
    );
  });
});

test.describe("in Bavaria", () => {
  test.use({ locale: "de-DE" });

  const groupField = (student, key: string, index: number) =>
    student.field(key).nth(index);
  const move = (student, assessment: string, group: string) =>
    student.tap(
      student.page
        .getByRole("radiogroup", { name: exactly(assessment) })
        .getByRole("radio", { name: exactly(group) }),
    );
  const expectChange = (student, before: string, after: string) =>
    expect(
      student.sheet.getByText(
        new RegExp(["Mathe", ...new Set([before, after])].join(".*")),
      ),
    ).toBeInViewport({ ratio: 1 });

  let effortOf;
  test.beforeEach(async ({ student }) => {
    effortOf = await watchEffort(student.page);
    await install(student, "de", "secondary");
    await student.add("term", { "field.name": "H1" });
    await student.press("add.subject");
    await student.saveAndAdd({ "field.name": "Mathe" });
    await student.saveSheet({ "field.name": "Deutsch" });
    await student.open("Mathe");
  });

  test("written and oral means weighed 2 to 1 give 4,78, and a grade takes 4 taps", async ({
    student,
    page,
  }) => {
    const { t } = student;
    const oral = t("default.oral");
    await student.press("groups.split");
    await groupField(student, "field.weight.subject", 0).fill("2");
    await student.flip("groups.forAll", { name: "H1" });
    await student.saveSheet();

    await student.press("add.assessment");
    for (const grade of "566")
      await student.saveAndAdd({ "field.realGrade": grade });
    await student.choose(oral);
    // The choice of group stays from one to the next.
    for (const grade of "2433333")
      await student.saveAndAdd({ "field.realGrade": grade });
    await student.press("action.done");
    await student.expectCard("4,78", student.status("failed", "subject"));
    await expectIn(student.row(t("default.written")), "× 2", "5,67");
    await expectIn(student.row(oral), "× 1", "3,00");

    await student.press("action.back");
    const effort = await effortOf(async () => {
      await student.press("add.grade");
      await student.open("Deutsch");
      await page.keyboard.type("2");
      await student.tap(radio(student, oral));
      await student.saveSheet();
    });
    expect(effort).toEqual({ taps: 4, writes: 1 });
    await student.open("Deutsch");
    await expectIn(student.row(t("default.written")), "× 2", "—");
    await expectIn(student.row(oral), "2,00");
  });

  test("each step of the groups' sheet shows the result before and after, and has Undo", async ({
    student,
    page,
  }) => {
    const { t } = student;
    const [written, oral] = [t("default.written"), t("default.oral")];
    await student.press("add.assessment");
    for (const [name, grade] of [
      ["Klausur", "6"],
      ["Test", "4"],
      ["Referat", "2"],
    ])
      await student.saveAndAdd({
        "field.name": name,
        "field.realGrade": grade,
      });
    await student.press("action.done");

    let result = "4,00";
    async function step(
      after: string,
      change: () => Promise<unknown>,
      opener = "groups.edit",
    ) {
      await student.press(opener);
      await change();
      await expectChange(student, result, after);
      await student.saveSheet();
      await student.expectCard(after);
      await expect(student.button(t("action.undo"))).toBeVisible();
      result = after;
    }
    const expectRows = (...names) =>
      expect(page.getByRole("listitem")).toHaveText(names.map(containing));

    await step("4,00", async () => {}, "groups.split");
    await expectRows(written, "Klausur", "Test", "Referat", oral);
    await step("3,50", () => move(student, "Referat", oral));
    // (3 × 5 + 2) / 4
    await step("4,25", async () => {
      await groupField(student, "field.name", 0).fill("Schulaufgaben");
      await groupField(student, "field.weight.subject", 0).fill("3");
    });
    // (3 × 6 + 2 + 4) / 5
    await step("4,80", async () => {
      await student.press("groups.add");
      await groupField(student, "field.name", 2).fill("Exen");
      await move(student, "Test", "Exen");
    });
    const before = await student.stored();
    await step("4,25", () => student.press("groups.remove", { name: "Exen" }));
    await expectRows("Schulaufgaben", "Klausur", "Test", oral, "Referat");
    await student.press("action.undo");
    await expect.poll(() => student.stored()).toBe(before);
    result = "4,80";

    await student.press("groups.edit");
    await student.doubleTap(
      student.button(t("groups.remove", { name: "Schulaufgaben" })),
    );
    await expect(student.field("field.name")).toHaveCount(2);
    await student.press("action.close");
    await student.press("action.discard");
    expect(await student.stored()).toBe(before);

    await step("4,00", async () => {
      for (const name of ["Exen", oral, "Schulaufgaben"])
        await student.press("groups.remove", { name });
    });
    await expectRows("Klausur", "Test", "Referat");
  });
});
