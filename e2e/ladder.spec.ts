// "What if I score this?": the ladder, its least grades and the slider.
import { LANGUAGES } from "@/i18n";
import {
  assessment,
  period,
  subject,
  unit,
  year,
} from "../scripts/years/builders";
import {
  ENGLISH_NAMES as names,
  germanYear,
  schoolYear,
  universityYear,
} from "../scripts/years/showcase";
import { inspect } from "./support/inspect";
import { setTextSize } from "./support/large-text";
import { switchTo } from "./support/reading";
import { containing } from "./support/student";
import { expect, test } from "./support/test";

// With x on the exam, Maths is (7.8 + x) / 2, its unit (31.8 + x) / 4 and its semester (87.8 + x) / 8.
const licence = (exam = {}) =>
  year("L2", [
    period("S1", [
      unit("Sciences", [
        subject("Maths", [
          assessment("Quiz", 7.8),
          assessment("Exam", null, exam),
        ]),
        subject("Physics", [assessment("Lab", 12)]),
      ]),
      unit("Languages", [subject("English", [assessment("Oral", 14)])]),
    ]),
    period("S2", [
      unit("Project", [subject("Thesis", [assessment("Report", 4)])]),
    ]),
  ]);

async function openMaths(student, profile = licence(), language = "en") {
  await student.launch([profile], language);
  await student.open("S1", "Sciences", "Maths");
}

/** Each rung's average and status, from the subject up. */
async function expectLadder(student, ...rungs) {
  await expect(student.rungs).toContainText(
    rungs.map((rung) => containing(rung.join(""))),
  );
}

/** Counts the fingers that go down, so a drag is one. */
async function countTouches(page) {
  await page.evaluate(() => {
    window.touches = 0;
    document.addEventListener("pointerup", () => window.touches++, true);
  });
  return () => page.evaluate(() => window.touches);
}

/** A point on the slider's track, from 0 at its left to 1 at its right. */
async function onTrack(student, part) {
  const THUMB = 16;
  await student.slider.click({ trial: true });
  const { x, y, width, height } = await student.slider.boundingBox();
  return [x + THUMB / 2 + part * (width - THUMB), y + height / 2];
}

async function takeThumb({ sheet, page }, point) {
  await expect(sheet.getByTestId("tap-shield").first()).toHaveCSS(
    "pointer-events",
    "none",
  );
  await page.mouse.move(...point);
  await page.mouse.down();
}

async function drag(student, from, to) {
  const end = await onTrack(student, to);
  await takeThumb(student, await onTrack(student, from));
  await student.page.mouse.move(...end, { steps: 4 });
  await student.page.mouse.up();
}

test("five marks are tried, with the semester read each time, in six taps and drags", async ({
  student,
  page,
}) => {
  await openMaths(student);
  const touches = await countTouches(page);
  await student.open("Exam");
  let thumb = 0.5;
  for (const [grade, semester] of [
    [4, "11.48Compensated"],
    [8, "11.98Compensated"],
    [12, "12.48Passed"],
    [16, "12.98Passed"],
    [20, "13.48Passed"],
  ]) {
    await drag(student, thumb, grade / 20);
    thumb = grade / 20;
    await expect(student.field("field.imaginedGrade")).toHaveValue(`${grade}`);
    await expect(student.rung("semester")).toContainText(semester);
    await expect(student.rung("semester")).toBeInViewport({ ratio: 1 });
  }
  expect(await touches()).toBe(6);
});

test("each rung says its least mark, and a tap on it tries that", async ({
  student,
}) => {
  await openMaths(student);
  await student.open("Exam");
  await expect(student.rungs).toHaveText([
    /^Subject.*passes from 12.20$/,
    /^Unit.*passes from 8.20$/,
    /^Semester.*passes with any grade$/,
    /^Year.*not with this alone$/,
  ]);
  for (const [level, grade, result] of [
    ["unitSubject", "12.2", "10.00Passed"],
    ["unit", "8.2", "10.00Compensated"],
    ["semester", "0", "10.98Compensated"],
    ["universityYear", "20", "8.74Failed"],
  ]) {
    await student.tap(student.rung(level));
    await expect(student.field("field.imaginedGrade")).toHaveValue(grade);
    await expect(student.rung(level)).toContainText(result);
  }
});

test("a new assessment says what the next test needs, out of its own maximum", async ({
  student,
}) => {
  await student.launch([licence()]);
  await student.open("S1", "Sciences", "Physics");
  await student.press("add.assessment");
  await expect(student.rung("unitSubject")).toContainText("passes from 8.00");
  await student.fill({ "field.weight.subject": "2", "field.maxScore": "50" });
  await expect(student.rung("unitSubject")).toContainText(
    containing("passes from 22.50 / 50"),
  );
  await student.tap(student.rung("unitSubject"));
  await expect(student.rung("unitSubject")).toContainText("10.00Passed");

  await student.fill({ "field.weight.subject": "" });
  await expect(student.text(student.t("ladder.needsNumbers"))).toBeVisible();
  await expect(student.ladder).not.toContainText(/\d|Passed/);
});

test("with a blank weight the slider still moves, and the results come back with the weight", async ({
  student,
}) => {
  await openMaths(student);
  await student.open("Exam");
  await student.fill({ "field.weight.subject": "" });
  await drag(student, 0.5, 0.75);
  await expect(student.field("field.imaginedGrade")).toHaveValue("15");
  await expect(student.slider).toHaveValue("60");
  await student.fill({ "field.weight.subject": "1" });
  await expect(student.rung("unitSubject")).toContainText("11.40Passed");
});

test("a grade over its maximum gets its message as it is typed, blanks the results and moves no field", async ({
  student,
  page,
}) => {
  await openMaths(student);
  await student.open("Exam");
  const field = student.field("field.realGrade");
  const message = student.sheet.getByRole("alert");
  await student.tap(field);
  const box = await field.boundingBox();
  await page.keyboard.type("2");
  await expect(student.rung("unitSubject")).toContainText("4.90Failed");
  await expect(message).toBeHidden();
  await page.keyboard.type("5");
  await expect(message).toHaveText(/above.* 20\.$/);
  await expect(student.rung("unitSubject")).toHaveText(
    /^Subject—passes from 12.20$/,
  );
  expect(await field.boundingBox()).toEqual(box);
});

test("a paper shows the overall result and its band", async ({ student }) => {
  await student.launch([schoolYear(names)]);
  await student.openExam();
  await student.open(names.spanish);
  await expect(student.rungs).toHaveCount(1);
  await student.fill({ "field.imaginedGrade": "50" });
  await expectLadder(student, [
    "14.45",
    "Passed · Good",
    "passes with any grade",
  ]);
  await student.fill({ "field.imaginedGrade": "0" });
  await expectLadder(student, ["11.63", "Passed · Pass"]);
  await student.saveSheet();
  await student.expectCard("11.63", "Passed");
});

test("nothing is saved until Save, and the screens then show what the ladder did", async ({
  student,
}) => {
  const results = [
    ["8.90", "Failed"],
    ["10.45", "Passed by compensation"],
    ["12.23", "Passed"],
    ["8.11", "Failed"],
  ];
  await openMaths(student);
  const before = await student.stored();
  await student.open("Exam");
  await student.tap(student.rung("unit"));
  await drag(student, 0.41, 0.9);
  await student.press("action.close");
  await student.press("action.discard");
  await student.expectCard("7.80");
  expect(await student.stored()).toBe(before);

  await student.open("Exam");
  await student.fill({ "field.imaginedGrade": "10" });
  await expect(student.rungs).toContainText(results.map(([figure]) => figure));
  expect(await student.stored()).toBe(before);
  await student.saveSheet();
  for (const [index, result] of results.entries()) {
    if (index > 0) await student.press("action.back");
    await student.expectCard(...result);
  }
});

test('under "Real only" the grade being tried counts, and no other imagined one', async ({
  student,
}) => {
  await student.launch([universityYear(names)]);
  await student.choose("Real only");
  await student.open(names.physics, names.lab);
  await student.fill({ "field.imaginedGrade": "2" });
  await expect(student.rung("unitSubject")).toContainText("8.25Failed");
  await expect(
    student.text(containing(student.t("grade.imaginedIsOff"))),
  ).toBeVisible();
  await student.saveSheet();
  await student.expectCard("14.25", "Passed");
});

for (const [language, forward, back] of [
  ["en", "ArrowRight", "ArrowLeft"],
  ["ar", "ArrowLeft", "ArrowRight"],
]) {
  const along = (part) => (language === "ar" ? 1 - part : part);

  test(`in ${language}, the slider runs with the reading, by pointer and by key`, async ({
    student,
    page,
  }) => {
    await openMaths(student, licence(), language);
    await student.open("Exam");
    const grade = student.field("field.imaginedGrade");
    await expect(student.slider).toHaveAttribute(
      "aria-valuetext",
      student.t("slider.none"),
    );
    await drag(student, 0.5, along(0.75));
    await expect(grade).toHaveValue("15");
    await page.touchscreen.tap(...(await onTrack(student, along(0.25))));
    await expect(grade).toHaveValue("5");

    for (const [key, value] of [
      [forward, "5.25"],
      [back, "5"],
      ["Home", "0"],
      ["End", "20"],
    ]) {
      await student.slider.press(key);
      await expect(grade).toHaveValue(value);
    }
    await expect(student.slider).toHaveAttribute(
      "aria-valuetext",
      containing("20 / 20"),
    );
    await expect(student.rung("unitSubject")).toContainText("13.90");
  });
}

test("a tap on the untouched slider tries the middle grade", async ({
  student,
}) => {
  await openMaths(student);
  await student.open("Exam");
  await drag(student, 0.5, 0.5);
  await expect(student.field("field.imaginedGrade")).toHaveValue("10");
});

test("where lower is better, the slider ends on 1 and the least mark is a worst one", async ({
  student,
}) => {
  await student.launch([germanYear(names)]);
  await student.open(names.maths, names.exam);
  await expect(student.rung("unitSubject")).toContainText("passes up to 3.66");
  await student.slider.press("End");
  await expect(student.field("field.imaginedGrade")).toHaveValue("1");
  await expect(student.rung("unitSubject")).toContainText("2.40Passed");
  await student.slider.press("Home");
  await expect(student.rung("unitSubject")).toContainText("4.80Failed");
});

/** Profiles whose "Exam" has 1 to 5 rungs. Another grade, out of 100, is to come. */
function ladders() {
  const grades = () => [
    assessment("Exam", null, { weight: 3 }),
    assessment("Oral", null, { maxScore: 100 }),
  ];
  const [papers, four] = [
    schoolYear(names),
    licence({ minimum: 2, weight: 4 }),
  ];
  papers.papers.assessments = grades();
  four.children.reverse();
  four.children[0].children[0].children[0].assessments.push(grades()[1]);
  const pupil = (fields, maths?) =>
    year("", [period("T1", [subject("Maths", grades(), maths)])], {
      type: "secondary",
      ...fields,
    });
  const five = {
    rules: { examModeEnabled: true, compensateInUnit: false },
    papers: [assessment("Essay", 9)],
  };
  const two = pupil({}, { excluded: true });
  two.children[0].children.push(subject("Art", [assessment("Quiz", 9)]));
  return [papers, two, pupil({}), four, pupil(five)].map((profile, index) => ({
    ...profile,
    name: `Ladder ${index + 1}`,
  }));
}

for (const [language, textSize] of [
  ...LANGUAGES.map((each) => [each, 1]),
  ["fr", 1.3],
  ["es", 2],
]) {
  test(`in ${language} at 320 px and text ${textSize}, nothing moves or is cut under the finger, with 1 to 5 rungs`, async ({
    student,
    page,
  }) => {
    await page.setViewportSize({ width: 320, height: 1800 });
    await setTextSize(page, textSize);
    const profiles = ladders();
    await student.launch(profiles, language);
    const boxes = () =>
      student.rungs
        .or(student.slider)
        .evaluateAll((parts) =>
          parts.map((part) =>
            Object.values(part.getBoundingClientRect().toJSON()).map(
              Math.round,
            ),
          ),
        );

    async function expectSteady(...grades) {
      const [left, y] = await onTrack(student, 0);
      const [right] = await onTrack(student, 1);
      const before = await boxes();
      await takeThumb(student, [(left + right) / 2, y]);
      for (const grade of grades) {
        const part = language === "ar" ? 1 - grade / 20 : grade / 20;
        await page.mouse.move(left + part * (right - left), y);
        await expect(student.field("field.imaginedGrade")).toHaveValue(
          `${grade}`,
        );
        expect(await boxes()).toEqual(before);
        expect((await page.evaluate(inspect)).faults).toEqual([]);
      }
      await page.mouse.up();
    }

    for (const [index, { name }] of profiles.entries()) {
      if (index === 0) await student.openExam();
      else {
        await student.saveSheet();
        await student.tab("Year");
        await switchTo(student, name);
        await student.open("Maths");
      }
      await student.open("Exam");
      await expect(student.rungs).toHaveCount(index + 1);
      await expectSteady(1, 7, 9, 12, 20);
    }
    // A try mends a mistyped grade, whose message then goes.
    await student.fill({ "field.imaginedGrade": "25" });
    await expect(student.sheet.getByRole("alert")).toBeVisible();
    await expectSteady(15);
  });
}

test("a real grade empties an old what-if, which then hides nothing", async ({
  student,
}) => {
  await openMaths(student, licence({ imaginedGrade: 15, minimum: 7 }));
  await student.open("Exam");
  await student.fill({ "field.realGrade": "6" });
  await expect(student.field("field.imaginedGrade")).toHaveValue("");
  await expect(student.rung("unitSubject")).toContainText("6.90Minimum missed");
  await student.saveSheet();
  await student.expectCard("6.90", "Minimum missed");
  expect(await student.stored()).not.toMatch(/imaginedGrade\W+15/);
});

test('under "Real only" the ladder leaves an old what-if out, and shows what Save will', async ({
  student,
}) => {
  await openMaths(student, licence({ imaginedGrade: 15 }));
  await student.choose("Real only");
  await student.open("Exam");
  await expect(student.rung("unitSubject")).toContainText("7.80Failed");
  await student.fill({ "field.realGrade": "6" });
  await expect(student.rung("unitSubject")).toContainText("6.90Failed");
  await student.saveSheet();
  await student.expectCard("6.90", "Failed");
});

test("a grade imagined over a failing real one is said to count, within view", async ({
  student,
  page,
}) => {
  await page.setViewportSize({ width: 375, height: 667 });
  await openMaths(student, licence({ realGrade: 3 }));
  await student.open("Exam");
  await student.fill({ "field.imaginedGrade": "15" });
  await expect(
    student.text(`Simulated · ${student.t("grade.imaginedReplaces")}`),
  ).toBeInViewport({ ratio: 1 });
});
