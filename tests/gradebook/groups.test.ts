import { evaluate } from "@/engine";
import {
  giveGroups,
  inOrder,
  percentWarning,
  readGroupsDraft,
  setGroups,
  suggestedWeight,
  weighInProportion,
} from "@/gradebook";
import { assessment, period, subject } from "../../scripts/years/builders";
import {
  grading,
  group,
  idOf,
  inSystem,
  nodeNamed,
  overall,
  problemsOf,
  pupil,
  resultOf,
} from "./profiles";

const TWO_TO_ONE = [group("Written", 2), group("Oral")];

describe("written tests of 5, 6 and 6 at factor 2, and seven orals that average 3,", () => {
  const written = [5, 6, 6].map((grade) =>
    assessment("Test", grade, { weight: 2, maxScore: 6 }),
  );
  const orals = [2, 4, 3, 3, 3, 3, 3].map((grade) =>
    assessment("Answer", grade, { maxScore: 6 }),
  );
  const loose = pupil([...written, ...orals], { system: "germanySix" });
  const maths = idOf(loose, "Maths");
  const grouped = setGroups(maths, TWO_TO_ONE, "coef", (id) =>
    orals.some((oral) => oral.id === id) ? "Oral" : undefined,
  )(loose);
  const after = (edit) => resultOf(edit(grouped), "Maths")[0];

  test("pass at 4.23 together, and fail at 4.78 as two means weighed 2 to 1", () => {
    expect([resultOf(loose, "Maths"), resultOf(grouped, "Maths")]).toEqual([
      ["4.23", "passed"],
      ["4.78", "failed"],
    ]);
  });

  test("all start in the first group, which changes no average", () => {
    const split = setGroups(maths, TWO_TO_ONE, "coef")(loose);
    expect(nodeNamed(split, "Maths").assessments).toMatchObject(
      Array(10).fill({ groupId: "Written" }),
    );
    expect(resultOf(split, "Maths")[0]).toBe("4.23");
  });

  test("stay in their groups when those are renamed, reweighed or added to", () => {
    const groups = [
      group("Projects"),
      group("Written", 1, { name: "Oral" }),
      group("Oral", 2, { name: "Spoken" }),
    ];
    // (17 / 3 + 2 × 3) / 3
    expect(after(setGroups(maths, groups, "coef"))).toBe("3.89");
  });

  test("can each be moved from its editor", () => {
    // (2 × 36 / 7 + 19 / 6) / 3
    expect(after(grading("Answer", { groupId: "Written" }))).toBe("4.48");
  });

  test("are all kept when a group is removed, or both", () => {
    expect(after(setGroups(maths, [group("Oral")], "coef"))).toBe("4.23");
    expect(setGroups(maths, [], "coef")(grouped)).toEqual(loose);
  });

  test("do not become percentages when groups in percent are removed", () => {
    const edit = inOrder(
      setGroups(maths, [group("Written", 60), group("Oral", 40)], "percent"),
      setGroups(maths, [], "percent"),
    );
    expect(edit(grouped)).toEqual(loose);
  });

  test("keep their coefficients when the groups' weights are made percentages", () => {
    const inPercent = setGroups(
      maths,
      [group("Written", 3), group("Oral")],
      "percent",
    )(grouped);
    expect(percentWarning(nodeNamed(inPercent, "Maths"))).toMatchObject({
      total: 4,
      invitesMissing: false,
    });
    expect(
      nodeNamed(weighInProportion(maths)(inPercent), "Maths"),
    ).toMatchObject({
      groups: [{ weight: 75 }, { weight: 25 }],
      assessments: nodeNamed(grouped, "Maths").assessments,
    });
  });

  test("suggest each group's own weight for a new grade", () => {
    const suggested = ({ id }) =>
      suggestedWeight(nodeNamed(grouped, "Maths"), id, evaluate(grouped, true));
    expect(TWO_TO_ONE.map(suggested)).toEqual([2, 1]);
  });
});

describe("the same groups for the term's other subjects", () => {
  const maths = subject("Maths", []);
  const profile = inSystem("secondary", "twenty", [
    period("T1", [
      maths,
      subject(
        "Art",
        [
          assessment("Sketch", 8, { weight: 40 }),
          assessment("Oil", 13, { weight: 60 }),
        ],
        { weightMode: "percent" },
      ),
      subject(
        "German",
        [
          assessment("Talk", 15, { groupId: "a" }),
          assessment("Essay", 6, { groupId: "b" }),
        ],
        {
          groups: [
            group("Oral", 1, { id: "a" }),
            group("Essays", 1, { id: "b" }),
          ],
        },
      ),
      subject("Latin", [], {
        groups: [group("Written", 1, { excluded: true })],
      }),
      subject("Law", [], overall(12)),
    ]),
    period("T2", [subject("Music", [])]),
  ]);
  const given = giveGroups(
    maths,
    [group("Written", 2), group("Oral", 1, { excluded: true })],
    profile,
  )(profile);

  test("leave a grade in the group of the same name, and put the others in the first", () => {
    expect(["Art", "German"].map((name) => resultOf(given, name)[0])).toEqual([
      "11.00",
      "9.00",
    ]);
  });

  test("leave it to each subject which of them count", () => {
    expect(nodeNamed(given, "Art").groups).toEqual(TWO_TO_ONE);
    expect(nodeNamed(given, "Latin").groups).toEqual([
      group("Written", 2, { excluded: true }),
      group("Oral"),
    ]);
  });

  test("reach no overall grade, and no other term", () => {
    for (const name of ["Law", "T2"])
      expect(nodeNamed(given, name)).toBe(nodeNamed(profile, name));
  });
});

test("the form names each group's own problem, and reads no group that was removed", () => {
  const read = (...ids) =>
    readGroupsDraft({
      ids,
      "name a": " Oral ",
      "weight a": "1,5",
      "name b": "",
      "weight b": "0",
    });
  expect(problemsOf(read("a", "b"))).toEqual({
    "name b": "nameRequired",
    "weight b": "zeroWeight",
  });
  expect(read("a").value.groups).toEqual([
    { id: "a", name: "Oral", weight: 1.5 },
  ]);
});
