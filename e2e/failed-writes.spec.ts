import {
  ENGLISH_NAMES as names,
  schoolYear,
  universityYear,
} from "../scripts/years/showcase";
import { changeSystem, chooseSystem, scrollTo } from "./support/newcomer";
import { expect, test } from "./support/test";

const save = (student) => student.press("action.save");
const confirm = (student) =>
  student.tap(
    student.page.getByRole("alertdialog").getByRole("button").first(),
  );

async function edit(student, name, values?) {
  await student.press("action.edit", { name });
  await (values ? student.fill(values) : student.press("action.delete"));
}

async function editFirstPeriod(student, values?) {
  await student.press("action.editList");
  await edit(student, names.first, values);
}

async function openSchool(student) {
  await student.press("profile.switch");
  await student.choose(names.schoolYear);
  await student.openExam();
}

const openPhysics = (student) => student.open(names.physics);

// How to get to each write, and the tap that makes it.
const WRITES = {
  "a period": [
    (student) => editFirstPeriod(student, { "field.name": "Autumn" }),
    save,
  ],
  "a period's deletion": [(student) => editFirstPeriod(student), confirm],
  "a move": [
    (student) => student.press("action.editList"),
    (student) => student.press("action.moveUp", { name: names.second }),
  ],
  "the toggle": [() => undefined, (student) => student.choose("Real only")],
  "an assessment": [
    async (student) => {
      await openPhysics(student);
      await student.press("add.assessment");
      await student.fill({ "field.realGrade": "12,5" });
    },
    save,
  ],
  "the weighting mode": [
    openPhysics,
    (student) => student.choose("Percentages"),
  ],
  "the groups": [
    async (student) => {
      await openPhysics(student);
      await student.press("groups.split");
    },
    save,
  ],
  "one imagined grade's removal": [
    openPhysics,
    (student) => student.press("grade.clearImagined", { name: names.exam }),
  ],
  "a paper": [
    async (student) => {
      await openSchool(student);
      await student.press("add.paper");
    },
    save,
  ],
  "the rules": [
    async (student) => {
      await student.tab("Rules");
      await student.fill({ "rule.floorGrade": "8" });
    },
    save,
  ],
  "a change of system": [
    async (student) => {
      await student.tab("Rules");
      await chooseSystem(student, "spain");
    },
    save,
  ],
  "an Undo": [
    (student) => changeSystem(student, "spain"),
    (student) => student.press("action.undo"),
  ],
  "an overall grade": [
    async (student) => {
      await student.open(names.second);
      await student.add("unit");
      await student.open("Unit 1", "Overall grade");
      await student.fill({ "field.realGrade": "12,5" });
    },
    save,
  ],
  "emptying the exam": [
    async (student) => {
      await openSchool(student);
      await scrollTo(student, student.button(student.t("exam.empty")));
      await student.press("exam.empty");
    },
    confirm,
  ],
  "a switch of profile": [
    (student) => student.press("profile.switch"),
    (student) => student.choose(names.schoolYear),
  ],
  "a new profile": [
    async (student) => {
      await student.tab("Settings");
      await student.press("add.profile");
    },
    save,
  ],
  "a profile's deletion": [
    async (student) => {
      await student.tab("Settings");
      await edit(student, names.year);
    },
    confirm,
  ],
  "the language": [
    (student) => student.tab("Settings"),
    (student) => student.choose("Italiano"),
  ],
  "clearing all imagined grades": [
    async (student) => {
      await student.tab("Settings");
      await student.press("clear.button");
    },
    confirm,
  ],
};

async function expectFailureThenSuccess(student, write) {
  const { page } = student;
  const toast = page.getByRole("status").filter({ hasText: "Could not save" });
  const fields = () =>
    page
      .getByRole("textbox")
      .evaluateAll((inputs) => inputs.map(({ value }) => value));
  const chosen = () =>
    page.getByRole("radio", { checked: true }).allTextContents();
  const state = () =>
    Promise.all([
      student.stored(),
      fields(),
      chosen(),
      student.card.allTextContents(),
    ]);
  const before = await state();

  await student.failWrites(true);
  await write(student);
  await expect(toast).toBeVisible();
  // Inside the sheet or the dialog, where there is one, and so above it.
  await expect(student.sheet.filter({ hasNot: toast })).toHaveCount(0);
  expect(await state()).toEqual(before);

  await student.failWrites(false);
  await write(student);
  await expect.poll(() => student.stored()).not.toBe(before[0]);
  await expect(toast).toBeHidden({ timeout: 3000 });
}

for (const [what, [reach, write]] of Object.entries(WRITES)) {
  test(`a failed write of ${what} shows the toast, changes nothing, and can be tried again`, async ({
    student,
  }) => {
    await student.launch([universityYear(names), schoolYear(names)]);
    await student.expectCard("11.95");
    await reach(student);
    await expectFailureThenSuccess(student, write);
  });
}

test("so does a failed write on Welcome", async ({ student }) => {
  await student.launch();
  await student.fill({ "field.yearName": "My year" });
  await expectFailureThenSuccess(student, () => student.press("welcome.start"));
});
