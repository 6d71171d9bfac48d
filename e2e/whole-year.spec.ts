// June's verdict in five countries, from a fresh install. The phone's region picks the system.
import { addSubject, addUnits, enterPeriod, install } from "./support/newcomer";
import { expectWhy } from "./support/reading";
import { containing } from "./support/student";
import { expect, test } from "./support/test";

/** Enters a report, and goes back to the year. */
async function enterReport(student, language, grades) {
  await install(student, language, "secondary");
  await enterPeriod(student, "term");
  for (const [name, grade] of Object.entries(grades))
    await addSubject(student, name, grade);
  await student.tab("Year");
}

test.describe("in Germany", () => {
  test.use({ locale: "de-DE" });

  test("4.2 and 4.3 are two 4s, and pass", async ({ student }) => {
    await enterReport(student, "de", { Mathe: "4,2", Deutsch: "4,3" });
    await student.expectCard("4,25", "Bestanden");
  });
});

test.describe("in Spain", () => {
  test.use({ locale: "es-ES" });

  test("one subject at 4 and the rest at 8 move up", async ({ student }) => {
    await enterReport(student, "es", { Física: "4", Lengua: "8", Inglés: "8" });
    await student.expectCard(
      "6,67",
      "Promociona",
      student.t("say.excused.allowed", { causes: "Física (4,00)" }),
    );
  });
});

test.describe("in Italy", () => {
  test.use({ locale: "it-IT" });

  test("two subjects under 6 suspend the verdict", async ({ student }) => {
    await enterReport(student, "it", {
      Fisica: "5",
      Latino: "5,75",
      Storia: "7",
      Inglese: "8",
      Arte: "6",
    });
    await student.expectCard(
      "6,35",
      "Giudizio sospeso",
      student.t("say.excused.resits", { causes: "Fisica, Latino" }),
    );
  });
});

test.describe("in Algeria", () => {
  test.use({ locale: "ar-DZ" });

  test("a passed subject in each failed unit makes 36 credits, and moves up with debts", async ({
    student,
  }) => {
    const [sciences, languages, maths, physics] = [
      "علوم",
      "لغات",
      "رياضيات",
      "فيزياء",
    ];
    await install(student, "ar", "university");
    await enterPeriod(student, "semester");
    await addUnits(student, [languages, "٨", "١٢"], [sciences, "٢٢"]);
    await student.open(sciences);
    for (const [name, credits, grade] of [
      [maths, "١٠", "١١"],
      [physics, "١٢", "٤"],
    ]) {
      await student.add("course", {
        "field.name": name,
        "field.credits": credits,
        "field.overallGrade": grade,
      });
    }

    await student.tab("Year");
    await student.press("add.semester");
    await student.flip("copy.period", { name: "P1" });
    await student.saveSheet();
    for (const [name, grade] of [
      [languages, "١٢"],
      [maths, "١١"],
      [physics, "٤"],
    ]) {
      await student.press("add.grade");
      await student.open(`${name} › ${student.t("field.overallGrade")}`);
      await student.saveSheet({ "field.realGrade": grade });
    }
    await student.expectCard(
      "8.70",
      "ينتقل بديون",
      student.t("say.debts", { earned: 36, limit: 30 }),
    );
    await expectWhy(
      student,
      student.t("say.credits", { earned: 36, limit: 60 }),
    );
  });
});

test.describe("in China", () => {
  test.use({ locale: "zh-CN" });

  test("48 of 100 needs 60 at the resit", async ({ student }) => {
    await install(student, "zh", "university");
    await enterPeriod(student, "semester");
    await addUnits(student, ["高等数学", "4", "48"]);
    await student.open("高等数学");
    await student.press("add.resit");
    await student.saveSheet();
    const ask = student.t("ask.resit", { grade: "60.00" });
    await student.expectCard("48.00", student.t("say.pass.open", { ask }));
    await expect(student.row("补考")).toContainText(
      containing(student.t("rules.resitCapped")),
    );
  });
});
