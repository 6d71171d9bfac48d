import { act, screen } from "@testing-library/react-native";
import { AccessibilityInfo, TextInput } from "react-native";
import { OFFER_MS, UNDO_WINDOW_MS } from "@/constants/defaults";
import {
  assessment,
  period,
  subject,
  year,
} from "../../scripts/years/builders";
import disk from "../support/async-storage";
import {
  launch,
  named,
  onDisk,
  openRow,
  pass,
  t,
  tap,
  type,
} from "../support/phone-app";

const {
  addEventListener,
  announceForAccessibilityWithOptions: announce,
  isScreenReaderEnabled,
  sendAccessibilityEvent,
} = AccessibilityInfo;

/** All that was said since the last call. */
function heard() {
  const messages = announce.mock.calls.map(([message]) =>
    message.replace(/[\u2066-\u2069]/g, ""),
  );
  announce.mockClear();
  return messages;
}

const focused = () =>
  sendAccessibilityEvent.mock.calls.map(
    ([title, event]) => `${event} ${title.props.children}`,
  );

async function launchSchool() {
  jest.clearAllMocks();
  isScreenReaderEnabled.mockResolvedValue(true);
  addEventListener.mockReturnValue({ remove: jest.fn() });
  const maths = subject("Maths", [
    assessment("Quiz", 12, { imaginedGrade: 15 }),
    assessment("Test", null),
  ]);
  await launch([year("Y", [period("Term", [maths])], { type: "secondary" })]);
}

async function openMaths() {
  await launchSchool();
  await openRow("Maths");
}

const showModal = () => pass(100);

describe("is told", () => {
  test("of 25 out of 20 once as it is typed, and once for each refused Save", async () => {
    const refusal = [expect.stringMatching(/^Real grade, .*above.* 20\.$/)];
    await openMaths();
    await openRow("Test");
    type("Real grade", "25");
    type("Real grade", "25.5");
    type("Name", "Oral");
    expect(heard()).toEqual(refusal);
    for (let tries = 0; tries < 2; tries++) {
      await tap("Save");
      expect(heard()).toEqual(refusal);
    }
    expect(screen.getByLabelText("Real grade").props.accessibilityHint).toMatch(
      /above/,
    );
  });

  test("once of an error that waits for Save", async () => {
    await openMaths();
    await openRow("Test");
    type("Name", "");
    expect(heard()).toEqual([]);
    await tap("Save");
    expect(heard()).toEqual([expect.stringMatching(/^Name, ./)]);
  });

  test("of a refusal outside any field", async () => {
    await launchSchool();
    await tap("Rules", "tab");
    type("Pass mark", "12");
    await tap(new RegExp(t("system.label")));
    expect(heard()).toEqual([t("rules.saveFirst")]);
  });

  test("once of each item added, even under one name", async () => {
    await openMaths();
    await tap("Add assessment");
    for (let added = 0; added < 2; added++) {
      type("Name", "Oral");
      await tap("Save and add another");
      type("Real grade", "9");
      expect(heard()).toEqual(["Saved: Oral"]);
    }
  });

  test("once of what a new grade changed", async () => {
    await launchSchool();
    await tap(t("add.grade"));
    await tap(/Maths.*Test/);
    type("Real grade", "3");
    await tap("Save");
    expect(heard()).toEqual(["Maths: 9.00 · Simulated"]);
  });

  test("of a toast once, though a sheet opens and closes over it, and of each failed save", async () => {
    await openMaths();
    await tap(t("grade.clearImagined", { name: "Quiz" }));
    await openRow("Test");
    await tap("Close");
    expect(heard()).toEqual([t("toast.done.imagined")]);

    await openRow("Test");
    type("Real grade", "3");
    for (let tries = 0; tries < 2; tries++) {
      disk.failNextWrite();
      await tap("Save");
      expect(heard()).toEqual([t("toast.saveFailed")]);
    }
  });
});

describe("is taken", () => {
  test("to a dialog's title once that is up", async () => {
    await launchSchool();
    await tap("Settings", "tab");
    await tap(t("clear.button"));
    expect(focused()).toEqual([]);
    await showModal();
    expect(focused()).toEqual(["focus Clear 1 imagined grade?"]);
  });

  test("to no title where a grade field has taken the focus", async () => {
    await openMaths();
    // Jest's TextInput does not note its focus, as a phone's does within `focus()`.
    const focus = jest.spyOn(TextInput.prototype, "focus").mockClear();
    jest
      .spyOn(TextInput.State, "currentlyFocusedInput")
      .mockImplementation(() => focus.mock.contexts.at(-1));
    await tap("Add assessment");
    await showModal();
    expect(focus).toHaveBeenCalledTimes(1);
    expect(focused()).toEqual([]);
  });

  test("to a sheet's title, to a question over it, and back", async () => {
    await openMaths();
    await openRow("Test");
    await showModal();
    type("Real grade", "3");
    await tap("Close");
    await tap(t("discard.keep"));
    expect(focused()).toEqual(
      [named("Test"), t("discard.title"), named("Test")].map(
        (title) => `focus ${title}`,
      ),
    );
  });
});

describe.each([
  [
    "a deletion",
    UNDO_WINDOW_MS,
    async () => {
      await openRow("Quiz");
      await tap("Delete");
    },
  ],
  ["a change", OFFER_MS, () => tap(t("grade.clearImagined", { name: "Quiz" }))],
])("the Undo of %s", (_, usualMs, change) => {
  async function expectToLast(milliseconds) {
    await change();
    await pass(milliseconds - 500);
    expect(screen.getByText("Undo")).toBeOnTheScreen();
    await pass(500);
    expect(screen.queryByText("Undo")).toBeNull();
    expect(onDisk()).not.toContain('"imaginedGrade":15');
  }

  const turn = (isOn) =>
    act(() =>
      addEventListener.mock.calls
        .filter(([event]) => event === "screenReaderChanged")
        .forEach(([, listener]) => listener(isOn)),
    );

  test("lasts six times as long while one is on", async () => {
    await openMaths();
    await expectToLast(6 * usualMs);
  });

  test("lasts its usual time once that is turned off", async () => {
    await openMaths();
    turn(false);
    await expectToLast(usualMs);
  });
});
