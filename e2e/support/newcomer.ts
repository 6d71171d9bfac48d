// What a student does from a fresh install: a system, grades from a transcript, a diploma.
import { expect, type Locator } from "@playwright/test";
import { containing, exactly, reading, type Student } from "./student";

export function radio({ page }: Student, label: string) {
  return page
    .getByRole("radio")
    .filter({ has: page.getByText(exactly(label)) });
}

export function toggle(student: Student, key: string, params?) {
  return student.page.getByRole("switch", {
    name: exactly(student.t(key, params)),
  });
}

export function chooseType(student: Student, type: string) {
  return student.tap(radio(student, student.t(`profile.${type}`)));
}

/** A field that opens a choice. It is named by its label, then its value. */
export function picker(student: Student, key: string) {
  const name = new RegExp(`^${containing(student.t(key)).source}(,|$)`);
  return student.inFront(student.page.getByRole("button", { name }));
}

export const systemRow = (student: Student) => picker(student, "system.label");

export function expectSystem(student: Student, id: string) {
  return expectIn(systemRow(student), student.t(`system.${id}`));
}

/** In Rules this opens the scale's sheet, and leaves it open. */
export async function chooseSystem(student: Student, id: string) {
  await student.tap(systemRow(student));
  await student.tap(radio(student, student.t(`system.${id}`)));
}

export async function changeSystem(student: Student, id: string) {
  await student.tab("Rules");
  await chooseSystem(student, id);
  await student.saveSheet();
}

/** Nothing is stored, so the language comes from the browser's locale. */
export async function install(student: Student, language, type, system?) {
  await student.launch(undefined, language);
  await chooseType(student, type);
  if (system) await chooseSystem(student, system);
  await student.press("welcome.start");
}

export async function enterPeriod(student: Student, noun, name = "P1") {
  await student.add(noun, { "field.name": name });
  await student.open(name);
}

/** Units or courses, as the system calls them. Each is its name, its credits and its grade, if it has one. */
export async function addUnits(student: Student, ...units: string[][]) {
  const { t, page } = student;
  const add = student.button(t("add.unit")).or(student.button(t("add.course")));
  const credits = student.field("field.weight.unit").or(
    page.getByRole("textbox", {
      name: exactly(t("field.weight.unit", {}, ["courses"])),
    }),
  );
  for (const [name, ects, grade = ""] of units) {
    await student.tap(add);
    await credits.fill(ects);
    await student.saveSheet({
      "field.name": name,
      "field.overallGrade": grade,
    });
  }
}

export function addSubject(student: Student, name: string, grade: string) {
  return student.add("subject", {
    "field.name": name,
    "field.overallGrade": grade,
  });
}

/** On Welcome or in Rules. */
export async function chooseDiploma(student: Student, name: string) {
  await student.tap(picker(student, "diploma.label"));
  await student.tap(radio(student, name));
}

export async function takeDiploma(student: Student, name: string) {
  await student.tab("Rules");
  await chooseDiploma(student, name);
  await expect(student.button(student.t("add.paper"))).toBeVisible();
}

export async function openEmptyExam(student: Student) {
  await student.tab("Rules");
  await student.flip("exam.title");
  await student.saveRules();
  await student.press("exam.title");
}

/** Not by the wheel, under which Chromium can put off the idle work that draws a list's next rows. */
function scrollBy({ page }: Student, distance: number) {
  return page.evaluate((top) => {
    let list = document.elementFromPoint(innerWidth / 2, innerHeight / 2);
    while (list && getComputedStyle(list).overflowY !== "auto")
      list = list.parentElement;
    list?.scrollBy({ top });
  }, distance);
}

/** A list draws only the rows near the screen. */
export async function scrollTo(student: Student, target: Locator) {
  await expect(async () => {
    if ((await target.count()) === 0) await scrollBy(student, 300);
    await target.scrollIntoViewIfNeeded({ timeout: 500 });
  }).toPass({ intervals: [100], timeout: 15_000 });
}

/** A list may still be scrolling to a row that was just added. */
export async function scrollToTop(student: Student) {
  await expect(async () => {
    await scrollBy(student, -5000);
    await expect(student.card).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 15_000 });
}

/** In the order of the screen. */
export async function gradeExam(student: Student, grades) {
  for (const [name, grade] of Object.entries<string>(grades)) {
    await scrollTo(student, student.row(name));
    await student.open(name);
    await student.saveSheet({ "field.realGrade": grade });
  }
}

export const bandRows = ({ page }: Student) =>
  page.getByRole("list").last().getByRole("listitem");

export function bandRow({ page, t }: Student, band: string, from: number) {
  const label = t("exam.band", { label: t(`band.${band}`), from });
  return page
    .getByRole("listitem")
    .filter({ has: page.getByText(exactly(label)) });
}

export async function expectIn(holder: Locator, ...texts: string[]) {
  for (const text of texts) {
    await expect(holder.getByText(reading(text))).toBeVisible();
  }
}

export function expectAlert({ page }: Student, text: string) {
  return expect(page.getByRole("alert")).toHaveText(containing(text));
}

export function storedProfiles({ page }: Student) {
  return page.evaluate(() =>
    Object.keys(localStorage)
      .filter((key) => key.includes("/profile/"))
      .map((key) => JSON.parse(localStorage[key]).data),
  );
}
