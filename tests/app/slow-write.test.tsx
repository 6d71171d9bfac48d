import { screen } from "@testing-library/react-native";
import { itemsIn } from "@/gradebook";
import {
  assessment,
  paper,
  period,
  subject,
  year,
} from "../../scripts/years/builders";
import {
  holdWrites,
  launch,
  openRow,
  saved,
  t,
  tap,
  type,
} from "../support/phone-app";

const imagined = { imaginedGrade: 15 };
const school = year(
  "Y",
  [period("Term", [subject("Maths", [assessment("Quiz", 10, imagined)])])],
  {
    type: "secondary",
    rules: { examModeEnabled: true },
    papers: [paper("Oral", 10, imagined)],
  },
);

describe.each([
  ["Quiz", () => openRow("Term", "Maths")],
  ["Oral", () => tap(/^Exam mode/)],
])(
  "the editor of %s, opened while its imagined grade is being cleared",
  (name, goThere) => {
    let land;

    async function stored() {
      await launch();
      return itemsIn(saved().profiles[0]).find((item) => item.name === name);
    }

    beforeEach(async () => {
      await launch([school]);
      await goThere();
      land = holdWrites();
      await tap(t("grade.clearImagined", { name }));
      await openRow(name);
      expect(screen.getByLabelText("Imagined grade")).toHaveDisplayValue("15");
      type("Real grade", "12");
    });

    test("does not bring it back when saved before that write lands", async () => {
      await tap("Save");
      await land();
      expect(await stored()).toMatchObject({
        realGrade: 12,
        imaginedGrade: null,
      });
    });

    test("drops it when that write lands, and does not bring it back", async () => {
      await land();
      expect(screen.getByLabelText("Imagined grade")).toHaveDisplayValue("");
      await tap("Save");
      expect(await stored()).toMatchObject({
        realGrade: 12,
        imaginedGrade: null,
      });
    });

    test("keeps a new one that was typed", async () => {
      type("Imagined grade", "17");
      await land();
      await tap("Save");
      expect(await stored()).toMatchObject({
        realGrade: 12,
        imaginedGrade: 17,
      });
    });
  },
);
