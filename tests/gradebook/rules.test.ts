import { SYSTEMS } from "@/constants/systems";
import { evaluate } from "@/engine";
import {
  draftScale,
  gradingOf,
  itemsIn,
  readRulesDraft,
  rulesDraftOf,
  systemChanges,
  thresholdText,
  underDraft,
} from "@/gradebook";
import { isProfile } from "@/services/profile-schema";
import { describeEvaluation } from "../../scripts/cases/case-form";
import {
  assessment,
  paper,
  period,
  subject,
  unit,
  year,
} from "../../scripts/years/builders";

/** The Rules form, as a student fills it. */
function rulesForm(profile) {
  let draft = rulesDraftOf(profile);
  const form = {
    set(fields) {
      draft = { ...draft, ...fields };
      return form;
    },
    type: (key, text) => form.set({ [key]: { text, on: draftScale(draft) } }),
    choose: (id) => form.set(systemChanges(systemNamed(profile.type, id))),
    shows: (key) => thresholdText(draft[key], draftScale(draft)),
    problems: () =>
      Object.fromEntries(readRulesDraft(draft, profile).problems ?? []),
    save() {
      const saved = underDraft(profile, draft);
      expect([form.problems(), isProfile(saved)]).toEqual([{}, true]);
      return saved;
    },
  };
  return form;
}

const systemNamed = (type, id) =>
  SYSTEMS[type].find((system) => system.id === id);
const school = (assessments, fields = {}) =>
  year("Y", [period("T", [subject("Maths", assessments)])], {
    type: "secondary",
    ...fields,
  });
const resultOf = (profile) => {
  const { average, status } = describeEvaluation(evaluate(profile, true))
    .results[profile.id];
  return [average, status];
};
const maxima = (profile) => itemsIn(profile).map(({ maxScore }) => maxScore);

describe("a threshold follows the scale", () => {
  const failing = school([assessment("Test", 4)], {
    rules: { floorGrade: 6, target: 12, examModeEnabled: true, finalFloor: 8 },
  });

  test("after it was typed over and put back", () => {
    const plain = school([assessment("Test", 4)]);
    const saved = rulesForm(plain)
      .type("passThreshold", "12")
      .type("passThreshold", "10")
      .set({ scale: "100" })
      .save();
    expect(saved.rules.passThreshold).toBe(50);
    expect(resultOf(saved)).toEqual(["20.00", "failed"]);
  });

  test.each([
    ["passThreshold", "11", 55],
    ["floorGrade", "6", 30],
    ["target", "13,5", 67.5],
    ["finalFloor", "8", 40],
  ])("%s, typed as %s before the change, is %d", (key, text, expected) => {
    const form = rulesForm(failing).type(key, text).set({ scale: "100" });
    expect(form.shows(key)).toBe(String(expected));
    expect(form.save().rules[key]).toBe(expected);
  });

  test("from the scale that it was typed on, and not through each digit of the next", () => {
    const form = rulesForm(failing).type("passThreshold", "10.25");
    const shown = ["2", "", "1", "10", "100"].map((scale) =>
      form.set({ scale }).shows("passThreshold"),
    );
    expect(shown).toEqual(["1.02", "10.25", "0.51", "5.12", "51.25"]);
    expect(form.save().rules).toMatchObject({
      passThreshold: 51.25,
      floorGrade: 30,
      target: 60,
      finalFloor: 40,
    });
  });

  test("only from the change on, when it is typed after it", () => {
    const form = rulesForm(failing)
      .set({ scale: "100" })
      .type("passThreshold", "40");
    expect(form.save().rules).toMatchObject({
      passThreshold: 40,
      floorGrade: 30,
    });
    expect(form.set({ scale: "20" }).save().rules).toMatchObject({
      passThreshold: 8,
      floorGrade: 6,
    });
  });

  test("unless it was too high for the old one, and so was meant for the new", () => {
    const form = rulesForm(failing)
      .type("passThreshold", "60")
      .set({ scale: "100" });
    expect(form.save().rules.passThreshold).toBe(60);
  });

  test("even while it is out of sight", () => {
    const form = rulesForm(failing).set({
      examModeEnabled: false,
      scale: "100",
    });
    expect(form.save().rules.finalFloor).toBe(40);
  });

  test("and a scale that is put back leaves nothing to save", () => {
    expect(
      rulesForm(failing).set({ scale: "7" }).set({ scale: "20" }).save(),
    ).toBe(failing);
  });

  test("into a system, which sets its own pass mark", () => {
    expect(rulesForm(failing).choose("hundred").save()).toMatchObject({
      scale: 100,
      rules: {
        passThreshold: 60,
        floorGrade: 30,
        target: 60,
        finalFloor: 40,
        bands: "hundred",
        usualPeriods: 2,
      },
    });
  });
});

test.each(["university", "secondary"])(
  "in an empty %s profile, any system after any other gives its own rules",
  (type) => {
    for (const from of SYSTEMS[type]) {
      for (const to of SYSTEMS[type]) {
        const profile = year("Y", [], { type, ...gradingOf(from) });
        expect(rulesForm(profile).choose(to.id).save()).toMatchObject(
          gradingOf(to),
        );
      }
    }
  },
);

describe("grades on a new scale", () => {
  const profile = school(
    [assessment("Test", 7), assessment("Quiz", 35, { maxScore: 50 })],
    {
      papers: [paper("Oral", null)],
    },
  );

  test("keep their own maximum", () => {
    const saved = rulesForm(school([assessment("Test", 7)]))
      .choose("spain")
      .save();
    expect([maxima(saved), resultOf(saved)]).toEqual([
      [20],
      ["3.50", "failed"],
    ]);
  });

  test("take it as their maximum if they were already out of it", () => {
    const saved = rulesForm(profile)
      .choose("spain")
      .set({ keepsNumbers: true })
      .save();
    expect([maxima(saved), resultOf(saved)]).toEqual([
      [10, 50, 10],
      ["7.00", "passed"],
    ]);
  });

  test.each([[{ realGrade: 12 }], [{ imaginedGrade: 12 }], [{ minimum: 12 }]])(
    "are refused by name if %j does not fit",
    (fields) => {
      const form = rulesForm(
        school([assessment("Quiz", 7), assessment("Test", 7, fields)]),
      ).set({ scale: "10" });
      expect(form.problems()).toEqual({});
      expect(form.set({ keepsNumbers: true }).problems()).toEqual({
        keepsNumbers: {
          code: "misfit",
          names: ["Maths", "Test"],
          grade: 12,
          limit: 10,
        },
      });
    },
  );

  test.each(["papers", "continuous"])(
    "are refused by name in the exam's %s too",
    (list) => {
      const form = rulesForm(school([], { [list]: [paper("Oral", 15)] }));
      expect(
        form.set({ scale: "10", keepsNumbers: true }).problems().keepsNumbers,
      ).toMatchObject({ names: ["Oral"], grade: 15 });
    },
  );

  test("with none yet, blank assessments take the new scale, and a minimum keeps its meaning", () => {
    const blank = school([
      assessment("Test", null),
      assessment("Exam", null, { minimum: 8 }),
    ]);
    expect(maxima(rulesForm(blank).set({ scale: "100" }).save())).toEqual([
      100, 20,
    ]);
  });
});

describe("where lower is better", () => {
  const typedOutOfTwenty = (grade, fields = {}) =>
    year(
      "Y",
      [
        period("S", [
          unit(
            "U",
            [
              subject("Maths", [
                assessment("Test", grade, fields),
                assessment("Exam", null, { maxScore: 50 }),
              ]),
            ],
            { passThreshold: 12 },
          ),
        ]),
      ],
      { rules: { floorGrade: 6, target: 14 } },
    );
  const german = () =>
    rulesForm(typedOutOfTwenty(1.3)).choose("germanyFive").save();

  test("every item takes the scale with its numbers as typed, and every limit the system's value", () => {
    const saved = german();
    expect([maxima(saved), resultOf(saved)]).toEqual([
      [5, 5],
      ["1.30", "passed"],
    ]);
    expect(saved).toMatchObject(
      gradingOf(systemNamed("university", "germanyFive")),
    );
    expect(saved.children[0].children[0].passThreshold).toBeNull();
  });

  test.each([0, 0.7, 12])("a grade of %d is refused by name", (grade) => {
    expect(
      rulesForm(typedOutOfTwenty(grade)).choose("germanyFive").problems(),
    ).toEqual({
      keepsNumbers: {
        code: "misfit",
        names: ["Maths", "Test"],
        grade,
        limit: 5,
      },
    });
  });

  test("with no grade to choose for, a minimum that does not fit is refused beside the scale", () => {
    expect(
      rulesForm(typedOutOfTwenty(null, { minimum: 8 }))
        .choose("germanyFive")
        .problems(),
    ).toEqual({
      scale: { code: "misfit", names: ["Maths", "Test"], grade: 8, limit: 5 },
    });
  });

  test("on the way back, numbers stay as typed and no limit comes along", () => {
    const aiming = rulesForm(german())
      .type("target", "2")
      .type("floorGrade", "4.7")
      .save();
    const saved = rulesForm(aiming).choose("twenty").save();
    expect([maxima(saved), resultOf(saved)]).toEqual([
      [20, 20],
      ["1.30", "failed"],
    ]);
    expect(saved).toMatchObject(gradingOf(systemNamed("university", "twenty")));
  });

  test("another worst grade moves no number", () => {
    const saved = rulesForm(german()).set({ scale: "6" }).save();
    expect([maxima(saved), saved.rules.passThreshold, resultOf(saved)]).toEqual(
      [[6, 6], 4, ["1.30", "passed"]],
    );
  });

  test.each([
    ["passThreshold", "5", "worstGrade"],
    ["passThreshold", "0.5", "outsideScale"],
    ["floorGrade", "3.9", "overThreshold"],
    ["target", "4.1", "underThreshold"],
  ])("a %s of %s is refused as %s", (key, text, code) => {
    expect(rulesForm(german()).type(key, text).problems()).toMatchObject({
      [key]: { code },
    });
  });

  test("the scale is at least 2", () => {
    expect(rulesForm(german()).set({ scale: "1.5" }).problems()).toEqual({
      scale: { code: "tooLow", limit: 2 },
    });
  });
});

describe("grades that an earlier conversion left out of 20", () => {
  const stranded = (grade) =>
    school(
      [assessment("Test", grade), assessment("Next", null, { maxScore: 10 })],
      {
        scale: 10,
        rules: { passThreshold: 5 },
      },
    );

  test("take the scale that the profile already has", () => {
    const form = rulesForm(stranded(7)).choose("spain");
    expect(resultOf(form.save())).toEqual(["3.50", "failed"]);
    expect(resultOf(form.set({ keepsNumbers: true }).save())).toEqual([
      "7.00",
      "passed",
    ]);
  });

  test("take a third scale, with what is still to come", () => {
    const saved = rulesForm(stranded(19))
      .set({ scale: "30", keepsNumbers: true })
      .save();
    expect(maxima(saved)).toEqual([30, 30]);
    expect(resultOf(saved)).toEqual(["19.00", "passed"]);
  });
});

test("a grade that does not fit is named with its term, where there are several", () => {
  const terms = [7, 14].map((grade, index) =>
    period(`T${index + 1}`, [subject("English", [assessment("Oral", grade)])]),
  );
  const form = rulesForm(year("Y", terms, { type: "secondary" })).set({
    scale: "10",
    keepsNumbers: true,
  });
  expect(form.problems().keepsNumbers.names).toEqual(["T2", "English", "Oral"]);
});
