// "What if I score this?": the ladder, its least grades and the slider.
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
import { setTextSize } from "./support/large-text";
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

/** A place on the slider's track, from 0 at its left to 1 at its right. */
async function onTrack(student, share) {
  const THUMB = 16;
  await student.slider.click({ trial: true });
  const { x, y, width, height } = await student.slider.boundingBox();
  return [x + THUMB / 2 + share * (width - THUMB), y + height / 2];
}

async function drag(student, from, to) {
  const { mouse } = student.page;
  const [start, end] = [
    await onTrack(student, from),
    await onTrack(student, to),
  ];
  await expect(student.sheet.getByTestId("tap-shield").first()).toHaveCSS(
    "pointer-events",
    "none",
  );
  await mouse.move(...start);
  await mouse.down();
  await mouse.move(...end, { steps: 4 });
  await mouse.up();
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

test("one tap shows the least mark of every level", async ({
  student,
  page,
}) => {
  await openMaths(student);
  const touches = await countTouches(page);
  await student.open("Exam");
  await expect(student.rungs).toHaveText([
    /^Subject.*passes from 12.20$/,
    /^Unit.*passes from 8.20$/,
    /^Semester.*passes with any mark$/,
    /^Year.*not with this grade alone$/,
  ]);
  await expect(student.ladder).toBeInViewport({ ratio: 1 });
  expect(await touches()).toBe(1);
});

test("a tap on a rung tries its least mark, which passes where 0.01 less does not", async ({
  student,
}) => {
  await openMaths(student);
  await student.open("Exam");
  for (const [level, grade, result] of [
    ["course", "12.2", "10.00Passed"],
    ["unit", "8.2", "10.00Compensated"],
    ["semester", "0", "10.98Compensated"],
    ["universityYear", "20", "8.74Failed"],
  ]) {
    await student.tap(student.rung(level));
    await expect(student.field("field.imaginedGrade")).toHaveValue(grade);
    await expect(student.rung(level)).toContainText(result);
  }
  for (const [level, grade] of [
    ["course", "12.19"],
    ["unit", "8.19"],
  ]) {
    await student.fill({ "field.imaginedGrade": grade });
    await expect(student.rung(level)).toContainText("Failed");
  }
});

test("a new assessment says what the next test needs, out of its own maximum", async ({
  student,
}) => {
  await student.launch([licence()]);
  await student.open("S1", "Sciences", "Physics");
  await student.press("add.assessment");
  await expect(student.rung("course")).toContainText("passes from 8.00");
  await student.fill({ "field.weight.subject": "2", "field.maxScore": "50" });
  await expect(student.rung("course")).toContainText(
    containing("passes from 22.50 / 50"),
  );
  await student.tap(student.rung("course"));
  await expect(student.rung("course")).toContainText("10.00Passed");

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
  await expect(student.rung("course")).toContainText("11.40Passed");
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
  const place = await field.boundingBox();
  await page.keyboard.type("2");
  await expect(student.rung("course")).toContainText("4.90Failed");
  await expect(message).toBeHidden();
  await page.keyboard.type("5");
  await expect(message).toHaveText(/above.* 20\.$/);
  await expect(student.rung("course")).toHaveText(
    /^Subject—\spasses from 12.20$/,
  );
  expect(await field.boundingBox()).toEqual(place);
});

test("a graded assessment says what would have passed, and keeps its real grade", async ({
  student,
}) => {
  await openMaths(student, licence({ realGrade: 5 }));
  await student.open("Exam");
  await expect(student.rung("course")).toContainText(
    "6.40Failedpasses from 12.20",
  );
  await student.tap(student.rung("course"));
  await expect(student.rung("course")).toContainText("10.00Passed");
  await student.saveSheet();
  await expect(student.row("Exam")).toContainText(
    containing("Real grade: 5 / 20"),
  );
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
    "passes with any mark",
  ]);
  await student.fill({ "field.imaginedGrade": "0" });
  await expectLadder(student, ["11.63", "Passed · Pass"]);
  await student.saveSheet();
  await student.expectCard("11.63", "Passed");
});

test("a pupil's ladder is the subject, the term, the year and the diploma", async ({
  student,
}) => {
  await student.launch([schoolYear(names)]);
  await student.open(names.term, names.maths, names.test);
  await student.fill({ "field.imaginedGrade": "6" });
  await expect(student.rungs).toHaveText([
    /^Subject so far6.00Failed/,
    /^Term so far9.00Failed/,
    /^Year so far9.00Failed/,
    /^Diploma so far12.14Passed/,
  ]);
});

test('a rung says "so far" only while more than this grade is to come', async ({
  student,
}) => {
  const oneSemester = licence();
  oneSemester.children.pop();
  await openMaths(student, oneSemester);
  await student.open("Exam");
  await student.fill({ "field.imaginedGrade": "13" });
  await expect(student.rungs).toHaveText([
    /^Subject10.40Passed/,
    /^Unit11.20Passed/,
    /^Semester12.60Passed/,
    /^Year so far12.60Passed/,
  ]);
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
  await student.open(names.first, names.sciences, names.physics, names.lab);
  await student.fill({ "field.imaginedGrade": "2" });
  await expect(student.rung("course")).toContainText("8.25Failed");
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
  const along = (share) => (language === "ar" ? 1 - share : share);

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
    await expect(student.rung("course")).toContainText("13.90");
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
  await student.open(names.first, names.sciences, names.maths, names.exam);
  await expect(student.rung("course")).toContainText(
    "passes with 3.66 or better",
  );
  await student.slider.press("End");
  await expect(student.field("field.imaginedGrade")).toHaveValue("1");
  await expect(student.rung("course")).toContainText("2.40Passed");
  await student.slider.press("Home");
  await expect(student.rung("course")).toContainText("4.80Failed");
});

for (const [language, textSize] of [
  ["en", 1],
  ["it", 1],
  ["fr", 1.3],
  ["es", 2],
]) {
  test(`in ${language} at 320 px and text ${textSize}, no rung and no slider moves under the finger`, async ({
    student,
    page,
  }) => {
    await page.setViewportSize({ width: 320, height: 1400 });
    await setTextSize(page, textSize);
    await openMaths(student, licence({ realGrade: 5, minimum: 2 }), language);
    await student.open("Exam");
    const places = async () =>
      Promise.all(
        [...(await student.rungs.all()), student.slider].map(async (part) =>
          Object.values(await part.boundingBox()).map(Math.round),
        ),
      );
    const statuses = new Set();

    async function expectSteady(...shares) {
      await onTrack(student, 0);
      const before = await places();
      for (const share of shares) {
        await drag(student, 0.25, share);
        await expect(student.field("field.imaginedGrade")).toHaveValue(
          `${share * 20}`,
        );
        expect(await places()).toEqual(before);
        statuses.add((await student.rung("unit").innerText()).split("\n")[2]);
      }
    }

    await expectSteady(0.05, 0.35, 0.5, 1);
    expect(statuses.size).toBe(4);
    await student.fill({ "field.imaginedGrade": "25" });
    await expect(student.sheet.getByRole("alert")).toBeVisible();
    await expectSteady(0.75);
  });
}

test("a real grade empties an old what-if, which then hides nothing", async ({
  student,
}) => {
  await openMaths(student, licence({ imaginedGrade: 15, minimum: 7 }));
  await student.open("Exam");
  await student.fill({ "field.realGrade": "6" });
  await expect(student.field("field.imaginedGrade")).toHaveValue("");
  await expect(student.rung("course")).toContainText("6.90Minimum missed");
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
  await expect(student.rung("course")).toContainText("7.80Failed");
  await student.fill({ "field.realGrade": "6" });
  await expect(student.rung("course")).toContainText("6.90Failed");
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

test("a rung that just fails does not show the pass mark", async ({
  student,
}) => {
  await openMaths(student);
  await student.open("Exam");
  await student.fill({ "field.imaginedGrade": "12.19" });
  await expectLadder(student, ["9.995", "Failed"]);
});
