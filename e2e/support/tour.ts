import { expect } from "@playwright/test";
import { LANGUAGE_PACKS } from "@/i18n";
import { backupOfTexts } from "@/services/backup";
import { profileFormat } from "@/services/stored-format";
import {
  algerianYear,
  bacYear,
  brevetYear,
  germanYear,
  italianYear,
  pauYear,
  schoolYear,
  universityYear,
} from "../../scripts/years/showcase";
import { picker, scrollTo, scrollToTop } from "./newcomer";
import { switchTo } from "./reading";

const confirm = (student) =>
  student.tap(
    student.page.getByRole("alertdialog").getByRole("button").first(),
  );

const openPicker = (student, key) => student.tap(picker(student, key));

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
  await student.fill({ "rule.target": refused });
  await student.press("action.save");
  await expectErrors(student, 1);
  await look("target-editor");
  await student.saveSheet({ "rule.target": accepted });
  await look("year-target");
}

async function tourCopy(student, look) {
  await student.press("add.unitSubject");
  await student.tap(student.sheet.getByRole("switch").first());
  await look("subject-copy");
  await student.press("action.close");
  await confirm(student);
}

async function tourLadder(student, names, look) {
  await student.open(names.exam);
  await look("editor");
  await student.tap(student.rungs.nth(1));
  await student.press("action.more");
  await student.fill({ "field.minimum": "30" });
  await look("ladder-minimum");
  await student.saveSheet();
  await look("subject-minimum");
  await student.press("add.assessment");
  await student.fill({ "field.name": names.lab, "field.weight.percent": "5" });
  await student.press("action.saveAndAdd");
  await expect(student.field("field.name")).not.toHaveValue(names.lab);
  await look("added");
  await student.press("action.close");
}

async function tourSubject(student, names, look) {
  await student.open(names.maths);
  await look("subject");
  await tourLadder(student, names, look);
  await student.open(names.test);
  await student.tap(student.sheet.getByRole("button", { expanded: false }));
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
  await student.press("rules.more");
  await look("rules");
  await openPicker(student, "system.label");
  await look("systems");
  await student.choose(student.t("system.spain"));
  await student.choose(student.t("rescale.keep", { scale: 10 }));
  await expectErrors(student, 1);
  await look("rescale-error");
  await student.fill({ "rules.scale": "100" });
  await student.choose(student.t("rescale.keep", { scale: 100 }));
  await look("rescale-changes");
  await student.saveSheet();
  await look("undo-offer");
  await student.fill({ "rule.floorGrade": "7" });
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
  await student.tap(student.sheet.getByRole("switch").last());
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
  await look("period");
  await student.press("action.editList");
  await look("period-edit");
  await student.press("action.done");
  await student.open(names.sciences);
  await look("unit");
  await tourCopy(student, look);
  await tourSubject(student, names, look);
  await tourRules(student, look);
  await tourSettings(student, names, look);
}

async function tourBac(student, look) {
  await student.choose("Baccalauréat général");
  await look("bac");
  await scrollTo(student, student.row("Français écrit"));
  await student.open("Français écrit");
  await student.saveSheet({ "field.imaginedGrade": "13" });
  await scrollTo(student, student.row("EPS (terminale)"));
  await student.press("add.option");
  await student.fill({ "field.realGrade": "13" });
  await look("option-editor");
  await student.saveSheet();
  await expect(
    student.page.getByRole("status", { name: student.t("average.exam") }),
  ).toBeInViewport();
  await look("bac-pinned");
}

async function tourSchool(student, language, names, look) {
  await student.launch([schoolYear(names), pauYear(names)], language);
  await expect(student.card).toBeVisible();
  await look("school-year");
  await student.open(student.t("default.term", { position: 2 }));
  await look("next-term");
  await student.press("action.close");
  await student.tab("Priorities");
  await look("priorities-exam");
  await student.openExam();
  await look("exam");
  await scrollTo(student, student.row(names.spanish));
  await student.open(names.spanish);
  await look("paper-editor");
  await student.press("action.close");
  await student.press("exam.empty");
  await look("empty-exam");
  await confirm(student);
  await expect(student.text(student.t("diploma.label"))).toBeInViewport();
  await look("diplomas");
  await tourBac(student, look);

  await student.tab("Year");
  await switchTo(student, names.year);
  await look("only-a-diploma");
  await student.openExam("PAU, nota de acceso");
  await look("pau");
  await tourWhy(student, "why-exam", look);
  await student.tab("Rules");
  await student.press("rules.more");
  await student.fill({ "rule.ccWeightPct": "50", "rule.finalFloor": "3" });
  await look("rules-pau");
}

async function tourWhy(student, screen, look) {
  await student.press("action.why");
  await look(screen);
  await student.press("action.close");
}

async function tourDebts(student, names, look) {
  await look("debts");
  await tourWhy(student, "why-year", look);
  await student.open(names.second);
  await look("validated-row");
  await student.open(names.placement);
  await look("validated");
  await student.press("action.edit", { name: names.placement });
  await look("validated-editor");
  await student.press("action.close");
  await student.press("action.back");
  await student.open(names.languages);
  await look("overall-grade");
  await student.press("add.subjectsToUnit");
  await look("overall-question");
  await student.press("action.close");
  await student.press("action.back");
  await student.open(names.sciences);
  await look("credits");
  await student.open(names.physics);
  await student.choose(student.t("toggle.real"));
  await student.press("add.resit");
  await look("new-resit");
  await student.press("action.close");
  await student.choose(student.t("toggle.imagined"));
  await student.press("action.back");
  await student.open(names.maths);
  await look("resit-row");
  await tourWhy(student, "why-subject", look);

  await student.tab("Year");
  await student.press("add.grade");
  await look("add-a-grade");
  await student.open(
    `${names.maths} › ${student.t("resit.of", { name: names.exam })}`,
  );
  await student.saveSheet({ "field.realGrade": "19" });
  await look("graded");
}

async function tourEndOfTerm(student, names, look) {
  await student.tab("Priorities");
  await look("next-test");
  await student.press("term.end", { name: names.lastTerm });
  await look("end-of-term");
  await student.press("term.await");
  await look("resit-offers");
  await student.tab("Year");
  const yearly = student.row(names.maths).nth(1);
  await scrollTo(student, yearly);
  await look("yearly");
  await student.tap(yearly);
  await look("why-yearly");
  await student.press("action.close");
  await student.tap(student.button(student.t("add.resit")).first());
  await student.fill({ "field.realGrade": "6" });
  await look("yearly-resit");
  await student.saveSheet();
  await student.press("add.grade");
  await student.press("add.resit");
  await look("add-a-resit");
  await student.press("action.back");
  await scrollToTop(student);
  await student.open(names.lastTerm);
  await look("term-over");
  await student.press("action.back");
}

async function tourJune(student, language, names, look) {
  await student.launch(
    [
      algerianYear(names),
      italianYear(names),
      { ...bacYear(names), name: names.exam },
    ],
    language,
  );
  await expect(student.card).toBeVisible();
  await tourDebts(student, names, look);
  await switchTo(student, names.schoolYear);
  await tourEndOfTerm(student, names, look);
  await switchTo(student, names.exam);
  await student.openExam("Baccalauréat général");
  await look("bac-to-resits");
  await student.press("resit.choose");
  for (const index of [0, 1, 2])
    await student.tap(student.sheet.getByRole("switch").nth(index));
  await expectErrors(student, 1);
  await look("bac-resits");
}

async function tourGroups(student, language, names, look) {
  await student.launch([brevetYear(names)], language);
  await expect(student.card).toBeVisible();
  await look("third-term");
  await student.tap(student.row(names.history).first());
  await look("groups");
  await tourWhy(student, "why-groups", look);
  await student.press("groups.edit");
  await student.press("action.more");
  await look("groups-editor");
  await student.press("action.close");
  await student.press("add.assessment");
  await look("grouped-editor");
  await student.press("action.close");
  await student.tab("Year");
  await student.openExam("Brevet");
  await look("brevet");
  await student.press("add.option");
  await look("options");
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

async function tourEmpty(student, names, look) {
  await expect(student.card).toBeVisible();
  await look("empty-year");
  await student.tab("Priorities");
  await look("empty-priorities");
  await student.tab("Year");
  await student.add("term", { "field.name": names.term });
  await look("empty-term");
  await student.add("subject", { "field.name": names.maths });
  await student.open(names.maths);
  await look("empty-subject");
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
    student.text(student.t("unread.unreadable", { name: names.year })),
  ).toBeVisible();
  await look("welcome");
  await student.choose(student.t("profile.secondary"));
  await openPicker(student, "system.label");
  await look("welcome-systems");
  await student.choose(student.t("system.another"));
  await student.press("welcome.start");
  await expect(student.field("system.topGrade")).toBeFocused();
  await look("another-scale");
  await openPicker(student, "system.label");
  await student.choose(student.t("system.twenty"));
  await openPicker(student, "diploma.label");
  await look("welcome-diplomas");
  await student.fill({ "field.yearName": names.schoolYear });
  await student.press("welcome.start");
  await tourEmpty(student, names, look);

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
  "resits and the end of a year": tourJune,
  "groups and options": tourGroups,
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
  await student.open(names.physics);
  await look("subject");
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
  await student.fill({ "rule.floorGrade": "3" });
  await look("rules-error");
  await student.press("action.discard");
  await openPicker(student, "system.label");
  await student.choose(student.t("system.twenty"));
  await look("rescale");
}
