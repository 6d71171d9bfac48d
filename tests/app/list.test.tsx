import { screen } from "@testing-library/react-native";
import { Row, RowList } from "@/components/ui";
import {
  assessment,
  period,
  subject,
  year,
} from "../../scripts/years/builders";
import { launch, openRow, tap, type } from "../support/phone-app";

test("a save draws again only the row that changed", async () => {
  const tests = ["Quiz", "Oral", "Essay"].map((name) => assessment(name, 10));
  const term = period("Term", [subject("Maths", tests)]);
  await launch([year("Y", [term], { type: "secondary" })]);
  await openRow("Maths");
  const rows = () =>
    screen
      .UNSAFE_getAllByType(RowList)
      .at(-1)
      .findAllByType(Row)
      .map(({ props }) => props);
  const before = rows();
  await openRow("Oral");
  type("Real grade", "12");
  await tap("Save");
  const redrawn = rows().filter((props) => !before.includes(props));
  expect(redrawn.map(({ name }) => name)).toEqual(["Oral"]);
});
