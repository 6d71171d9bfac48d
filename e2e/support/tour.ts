import { expect } from "@playwright/test";
import { LANGUAGE_PACKS } from "@/i18n";
import { backupOfTexts } from "@/services/backup";
import { profileFormat } from "@/services/stored-format";
import {
  germanYear,
  schoolYear,
  universityYear,
} from "../../scripts/years/showcase";

const confirm = (student) =>
  student.tap(
    student.page.getByRole("alertdialog").getByRole("button").first(),
  );

async function expectErrors(student, count) {
  const form = (await student.sheet.isVisible()) ? student.sheet : student.page;
  await expect(form.getByRole("alert")).toHaveCount(count);
}

async function chooseLanguageOfOtherDirection(student) {
  const other = student.language === "ar" ? "fr" : "ar";
  await student.choose(LANGUAGE_PACKS[other].ownName);
  await expect(student.page.locator("html")).toHaveAttribute("lang", other);
  return other;
}

async function tourTarget(student, { refused, accepted }, look) {
  await student.press("target.set");
  await student.fill({ "rules.target": refused });
  await student.press("action.save");
  await expectErrors(student, 1);
  await look("target-editor");
  await student.saveSheet({ "rules.target": accepted });
  await look("year-target");
}

/** A new period, unit or subject, as it opens and as a copy. */
async function tourCopy(student, button, look) {
  await student.press(button);
  await look(button);
  await student.tap(student.sheet.getByRole("switch"));
  await look(`${button}-copy`);
  await student.press("action.close");
}

async function tourLadder(student, names, look) {
  await student.open(names.exam);
  await student.tap(student.rung("unit"));
  await look("ladder");
  await student.press("field.addMinimum");
  await student.fill({ "field.minimum": "30" });
  await look("ladder-minimum");
  await student.saveSheet();
  await look("subject-minimum");
  await student.press("add.assessment");
  await look("new-assessment");
  await student.fill({ "field.name": names.lab, "field.weight.percent": "5" });
  await student.press("action.saveAndAdd");
  await expect(student.field("field.name")).not.toHaveValue(names.lab);
  await look("added");
  await student.press("action.close");
}

async function tourSubject(student, names, look) {
  const { page } = student;
  await student.open(names.maths);
  await look("subject");
  await tourLadder(student, names, look);
  await student.open(names.test);
  await look("editor");
  await student.tap(page.getByRole("button", { expanded: false }));
  await look("calendar");
  await student.press("date.clear");
  await student.fill({
    "field.name": "",
    "field.realGrade": "12/20",
    "field.imaginedGrade": "21",
    "field.weight.percent": "4%",
  });
  await student.press("action.save");
  await expectErrors(student, 4);
  await look("editor-errors");
  await student.press("action.close");
  await look("discard");
  await student.press("action.discard");

  await student.open(names.test);
  await student.fill({
    "field.imaginedGrade": "9",
    "field.weight.percent": "25",
  });
  await student.failWrites(true);
  await student.press("action.save");
  await expect(student.text(student.t("toast.saveFailed"))).toBeVisible();
  await look("save-failed");
  await student.failWrites(false);
  await student.saveSheet();
  await look("subject-warning");
  await student.swipe(
    student.row(names.test),
    student.language === "ar" ? "right" : "left",
  );
  await expect(student.button(student.t("action.undo"))).toBeVisible();
  await look("undo");
}

async function tourRules(student, look) {
  await student.tab("Rules");
  await look("rules");
  await student.open(student.t("system.label"));
  await look("systems");
  await student.choose(student.t("system.spain"));
  await student.choose(student.t("rescale.keep", { scale: 10 }));
  await expectErrors(student, 1);
  await look("rescale-error");
  await student.press("action.discard");
  await student.fill({ "rules.scale": "100", "rules.floor": "35" });
  await look("rules-unsaved");
  await student.saveRules();
  await student.tab("Priorities");
  await look("priorities-floor");
}

async function tourSettings(student, names, look) {
  await student.tab("Settings");
  await look("settings");
  await student.press("clear.button");
  await look("clear-imagined");
  await student.press("action.cancel");
  await student.press("add.profile");
  await look("new-profile");
  await student.tap(student.sheet.getByRole("switch"));
  await look("new-profile-copy");
  await student.press("action.close");
  await student.press("action.discard");
  await student.press("action.edit", { name: names.year });
  await student.press("action.delete");
  await look("delete");
  await student.press("action.cancel");
}

async function tourUniversity(student, language, names, look) {
  await student.launch([universityYear(names), schoolYear(names)], language);
  await expect(student.card).toBeVisible();
  await look("year");
  await student.press("profile.switch");
  await look("switch-profile");
  await student.press("action.close");
  await tourTarget(student, { refused: "9", accepted: "14" }, look);
  await student.tab("Priorities");
  await look("priorities");
  await student.tab("Year");
  await student.open(names.first);
  await student.press("action.reorder");
  await look("period");
  await student.press("add.unit");
  await student.press("field.addCoefficient");
  await look("unit-editor");
  await student.press("action.close");
  await student.open(names.sciences);
  await look("unit");
  await tourCopy(student, "add.course", look);
  await tourSubject(student, names, look);
  await tourRules(student, look);
  await tourSettings(student, names, look);
}

/** A long list draws its rows as they come near. */
async function scrollToRow(student, name) {
  await expect(async () => {
    await student
      .text(student.t("result.footnote"))
      .last()
      .scrollIntoViewIfNeeded();
    await expect(student.row(name)).toBeVisible({ timeout: 300 });
  }).toPass();
}

async function tourSchool(student, language, names, look) {
  await student.launch([schoolYear(names)], language);
  await expect(student.card).toBeVisible();
  await look("school-year");
  await tourCopy(student, "addNext.term", look);
  await student.press("addNext.term");
  await student.tap(student.sheet.getByRole("switch"));
  await student.saveSheet();
  await student.text(student.t("list.yearly")).scrollIntoViewIfNeeded();
  await look("yearly");
  await student.tab("Priorities");
  await look("priorities-exam");
  await student.openExam();
  await look("exam");
  await student.open(names.spanish);
  await look("paper-editor");
  await student.press("action.close");
  await student.tab("Rules");
  await student.fill({ "rules.ccWeight": "50" });
  await look("rules-error");
  await student.press("action.discard");

  await student.press("exam.title");
  await student.press("exam.empty");
  await look("empty-exam");
  await confirm(student);
  await expect(student.text(student.t("diploma.offer"))).toBeInViewport();
  await look("diplomas");
  await student.open("Baccalauréat général");
  await look("bac");
  await student.open("Français écrit");
  await student.saveSheet({ "field.imaginedGrade": "13" });
  await scrollToRow(student, "EPS (terminale)");
  await student.open("EPS (terminale)");
  await student.fill({ "field.realGrade": "13" });
  await look("continuous-editor");
  await student.saveSheet();
  await expect(
    student.page.getByRole("status", { name: student.t("average.exam") }),
  ).toBeInViewport();
  await look("bac-pinned");

  await student.press("exam.empty");
  await confirm(student);
  await student.open("PAU, nota de acceso");
  await scrollToRow(student, "Media de Bachillerato");
  await student.open("Media de Bachillerato");
  await student.saveSheet({ "field.realGrade": "7" });
  await student.open("Historia");
  await student.saveSheet({ "field.realGrade": "3" });
  await student.card.scrollIntoViewIfNeeded();
  await look("pau");
  await student.tab("Rules");
  await student.fill({ "rules.finalFloor": "3" });
  await look("rules-pau");
}

async function tourRestore(student, names, look) {
  const { page } = student;
  const stored = [universityYear(names), schoolYear(names)].map(
    profileFormat.encode,
  );
  const picking = page.waitForEvent("filechooser");
  await student.press("backup.restore");
  await (
    await picking
  ).setFiles({
    name: "backup.json",
    mimeType: "application/json",
    buffer: Buffer.from(backupOfTexts([...stored, '{"version":99}'])),
  });
  await expect(student.sheet).toBeVisible();
  await look("restore");
  await student.failWrites(true);
  await student.press("restore.confirm");
  await expect(student.text(student.t("restore.stopped"))).toBeVisible();
  await look("restore-stopped");
  await student.failWrites(false);
  await student.press("action.close");
}

async function tourFirstLaunch(student, language, names, look) {
  const { page } = student;
  await student.launch([], language);
  await page.evaluate(
    (name) =>
      localStorage.setItem("grade-simulation/profile/bad", `{"name":"${name}"`),
    names.year,
  );
  await page.reload();
  await expect(
    student.text(student.t("load.unreadable", { name: names.year })),
  ).toBeVisible();
  await look("unreadable");
  await student.press("action.gotIt");
  await look("welcome");
  await student.choose(student.t("profile.secondary"));
  await student.open(student.t("system.label"));
  await look("welcome-systems");
  await student.fill({ "field.yearName": names.schoolYear });
  await student.press("welcome.start");
  await expect(student.card).toBeVisible();
  await look("empty-year");

  await student.tab("Settings");
  await expect(student.button(student.t("unread.save"))).toBeVisible();
  await look("settings-unread");
  await tourRestore(student, names, look);

  // Coming from the other direction, the prompt to restart is in this language.
  for (const screen of ["restart", "restart-unsaved"]) {
    student.language = await chooseLanguageOfOtherDirection(student);
    await student.press("restart.later");
    if (screen === "restart-unsaved") {
      await student.tab("Rules");
      await student.flip("exam.title");
      await student.tab("Settings");
    }
    student.language = language;
    await student.choose(LANGUAGE_PACKS[language].ownName);
    await expect(student.button(student.t("restart.later"))).toBeVisible();
    await look(screen);
    await student.press("restart.later");
  }
  await student.tab("Rules");
  await look("rules-diplomas");
}

/** Between them they go through every screen, dialog and error state, and call `look` on each. */
export const TOURS = {
  "a university year": tourUniversity,
  "a school year and its diplomas": tourSchool,
  "the first launch, a restore and a restart": tourFirstLaunch,
};

export async function tourLowerIsBetter(student, language, names, look) {
  const profile = germanYear(names);
  student.scale = { max: profile.scale, lowerIsBetter: true };
  await student.launch([profile], language);
  await expect(student.card).toBeVisible();
  await look("year");
  await tourTarget(student, { refused: "5", accepted: "2" }, look);
  await student.tab("Priorities");
  await look("priorities");
  await student.tab("Year");
  for (const level of ["first", "sciences", "physics"]) {
    await student.open(names[level]);
    await look(level);
  }
  await student.open(names.exam);
  await student.fill({ "field.imaginedGrade": "4" });
  await look("ladder");
  await student.fill({ "field.realGrade": "6", "field.minimum": "7" });
  await student.press("action.save");
  await expectErrors(student, 2);
  await look("editor-errors");
  await student.saveSheet({ "field.realGrade": "", "field.minimum": "3" });
  await look("blocked");
  await student.tab("Rules");
  await student.fill({ "rules.floor": "3" });
  await look("rules-error");
  await student.press("action.discard");
  await student.open(student.t("system.label"));
  await student.choose(student.t("system.twenty"));
  await look("rescale");
}
