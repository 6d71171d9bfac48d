import { expect } from "@playwright/test";
import { LANGUAGE_PACKS } from "@/i18n";
import { schoolYear, universityYear } from "../../scripts/years/showcase";

async function tourSubject(student, names, look) {
  const { page } = student;
  await student.open(names.maths);
  await look("subject");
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
  await expect(page.getByRole("alert")).toHaveCount(4);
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
  await student.press("action.close");
  await student.press("action.edit", { name: names.year });
  await student.press("action.delete");
  await look("delete");
  await student.tap(
    student.page.getByRole("alertdialog").getByRole("button").first(),
  );
  await expect(student.sheet).toBeHidden();
}

async function tourExam(student, names, look) {
  await student.tab("Year");
  await look("school-year");
  await student.press("exam.title");
  await look("exam");
  await student.open(names.spanish);
  await look("paper-editor");
  await student.press("action.close");
  await student.tab("Rules");
  await student.fill({ "rules.ccWeight": "50" });
  await look("rules-error");
  await student.press("action.discard");
}

/** Goes through all ten screens, the dialogs and the error states, and calls `look` on each. */
export async function tour(student, language, names, look) {
  const { page } = student;
  await student.launch([universityYear(names), schoolYear(names)], language);
  await expect(student.card).toBeVisible();
  await look("year");
  await student.press("profile.switch");
  await look("switch-profile");
  await student.press("action.close");
  await student.tab("Priorities");
  await look("priorities");
  await student.tab("Year");
  await student.open(names.first);
  await student.press("action.reorder");
  await look("period");
  await student.press("add.unit");
  await look("unit-editor");
  await student.press("action.close");
  await student.open(names.sciences);
  await look("unit");
  await tourSubject(student, names, look);
  await tourRules(student, look);
  await tourSettings(student, names, look);
  await tourExam(student, names, look);

  await student.tab("Settings");
  await student.press("action.edit", { name: names.schoolYear });
  await student.press("action.delete");
  await student.tap(page.getByRole("alertdialog").getByRole("button").first());
  await expect(student.button(student.t("welcome.start"))).toBeVisible();
  await page.evaluate(() =>
    localStorage.setItem("grade-simulation/profile/bad", "{"),
  );
  await page.reload();
  await expect(student.text(student.t("load.profileUnreadable"))).toBeVisible();
  await look("unreadable");
  await student.press("action.gotIt");
  await look("welcome");

  // Coming from the other direction, the prompt to restart is in this language.
  await student.choose(LANGUAGE_PACKS[language === "ar" ? "fr" : "ar"].ownName);
  await expect(page.locator("html")).not.toHaveAttribute("lang", language);
  await page.reload();
  await student.choose(LANGUAGE_PACKS[language].ownName);
  await student.press("welcome.start");
  await expect(student.button(student.t("restart.now"))).toBeVisible();
  await look("restart");
  await student.press("restart.later");
  await student.press("action.gotIt");
  await look("empty-year");
}
