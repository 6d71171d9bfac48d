// With the keyboard up, any scroll view above a sheet in the React tree takes its first tap, unless told not to.
import { screen } from "@testing-library/react-native";
import { Modal, ScrollView } from "react-native";
import {
  assessment,
  period,
  subject,
  unit,
  year,
} from "../../scripts/years/builders";
import { launch, openRow, t, tap } from "../support/phone-app";

const maths = subject("Maths", [
  assessment("Quiz", 12),
  assessment("Test", null),
]);
const school = year("Y", [period("Term", [maths])], { type: "secondary" });

function scrollViewsAbove(element) {
  if (!element) return [];
  const above = scrollViewsAbove(element.parent);
  return element.type === ScrollView ? [element, ...above] : above;
}

test.each([
  ["the target", () => tap(t("target.set"))],
  ["Why?", () => tap(t("action.why"))],
  [
    "the next semester, from Priorities",
    async () => {
      await launch([year("L2", [period("S1", [unit("Sciences", [maths])])])]);
      await tap("Priorities", "tab");
      await tap("Add semester");
    },
  ],
  [
    "the end of a term",
    async () => {
      await openRow("Term");
      await tap(t("term.end", { name: "Term" }));
    },
  ],
  [
    "the scale",
    async () => {
      await tap("Rules", "tab");
      await tap(new RegExp(t("system.label")));
    },
  ],
])("the sheet of %s keeps its first tap", async (_, open) => {
  await launch([school]);
  await open();
  const settings = scrollViewsAbove(screen.UNSAFE_getByType(Modal)).map(
    ({ props }) => props.keyboardShouldPersistTaps,
  );
  expect(settings).toEqual(["handled"]);
});

test("so would a sheet in the list of Add a grade", async () => {
  await launch([school]);
  await tap(t("add.grade"));
  const [list] = scrollViewsAbove(screen.getByText(t("list.toCome")));
  expect(list.props.keyboardShouldPersistTaps).toBe("handled");
});
