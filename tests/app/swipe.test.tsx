import { act } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import {
  fireGestureHandler,
  getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";
import {
  assessment,
  period,
  subject,
  year,
} from "../../scripts/years/builders";
import { launch, onDisk, openRow, pass, t, tap } from "../support/phone-app";

async function openMaths(language) {
  const maths = subject("Maths", [assessment("Quiz", 12)]);
  await launch([year("Y", [period("Term", [maths])], { type: "secondary" })], {
    language,
  });
  await openRow("Maths");
}

async function pan(translationX, velocityX, state) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId("swipe-to-delete"), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: 0 },
      { state: State.ACTIVE, translationX, velocityX },
      { state, translationX, velocityX },
    ]),
  );
  await pass(500);
}

describe.each([
  ["en", -1],
  ["ar", 1],
])("in %s, before going back", (language, towardsStart) => {
  test.each([
    ["a cancelled pan of 5 dp at 1,600 dp/s", 5, 1600, State.CANCELLED, true],
    ["a cancelled long pan", 200, 1600, State.CANCELLED, true],
    ["a short flick", 20, 4000, State.END, true],
    ["a drag the other way", -200, -400, State.END, true],
    ["a drag that is let go", 90, 0, State.END, false],
  ])(
    "%s (%i dp, %i dp/s, state %i) keeps the row: %s",
    async (_, distance, speed, state, isKept) => {
      await openMaths(language);
      await pan(towardsStart * distance, towardsStart * speed, state);
      await tap(t("action.back"));
      expect(onDisk().includes("Quiz")).toBe(isKept);
    },
  );
});
