import { act, fireEvent, screen } from "@testing-library/react-native";
import { Dimensions, Modal, Platform, ScrollView } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { Dialog, Sheet } from "@/components/ui";
import { Room } from "@/components/ui/room";
import { inProfile, removeBranch, removeProfile } from "@/gradebook";
import { useForm } from "@/hooks/use-form";
import { commit } from "@/stores/commit";
import { closeSheet, openSheet } from "@/stores/sheet-store";
import {
  assessment,
  period,
  subject,
  year,
} from "../../scripts/years/builders";
import { launch, named, openRow, t, tap, type } from "../support/phone-app";
import { modal } from "../support/phone-modal";

jest.mock("@/hooks/use-form", () => ({
  useForm: jest.fn(),
}));

const term = period("Term", [subject("Maths", [assessment("Test", null)])]);
const school = year("Y", [term], { type: "secondary" });

const theModal = () => screen.UNSAFE_queryByType(Modal);
const heading = (name) => screen.queryByRole("heading", { name });
const goBack = () => act(() => theModal().props.onRequestClose());
const titled = (title) => <Sheet title={title}>{null}</Sheet>;

beforeEach(() => {
  useForm.mockImplementation(jest.requireActual("@/hooks/use-form").useForm);
  return launch([school]);
});

test("opening a sheet redraws nothing of its screen", async () => {
  await openRow("Maths");
  const views = screen.UNSAFE_root.findAll(
    ({ type }) => typeof type === "string",
  );
  const before = views.map(({ props }) => props);
  act(() => openSheet(titled("First")));
  expect(views.filter(({ props }) => !before.includes(props)).length).toBe(0);
});

test("a saved form is not drawn again", async () => {
  await openRow("Maths", "Test");
  type("Real grade", "12");
  // Its fields take the focus a moment after it is up.
  await act(() => jest.advanceTimersByTimeAsync(100));
  useForm.mockClear();
  await tap("Save");
  expect(theModal()).toBeNull();
  expect(useForm).toHaveBeenCalledTimes(0);
});

test("one sheet replaces another in the same modal, which takes its name", () => {
  act(() => openSheet(titled("First")));
  const first = theModal();
  act(() => openSheet(titled("Second")));
  expect(theModal() === first).toBe(true);
  expect(first.props["aria-label"]).toBe("Second");
  expect(heading("First")).toBeNull();
});

test("Back asks before anything typed is lost, and takes that question back", async () => {
  await openRow("Maths", "Test");
  type("Real grade", "12");
  goBack();
  expect(heading(t("discard.title"))).toBeOnTheScreen();
  goBack();
  expect(heading(t("discard.title"))).toBeNull();
  type("Real grade", "");
  goBack();
  expect(theModal()).toBeNull();
});

test("VoiceOver's escape closes a sheet and a dialog", () => {
  const dialog = (
    <Dialog title="First" lines={[]} confirmLabel="Yes" onConfirm={jest.fn()} />
  );
  for (const sheet of [titled("First"), dialog]) {
    act(() => openSheet(sheet));
    fireEvent(heading("First"), "accessibilityEscape");
    expect(theModal()).toBeNull();
  }
});

test.each([true, false])(
  'with a field in focus and the keyboard up: %s, "more below" goes by the keyboard',
  async (isVisible) => {
    useKeyboardState.mockImplementation((select) => select({ isVisible }));
    await launch([]);
    type(t("field.yearName"), "");
    fireEvent(screen.getByLabelText(t("field.yearName")), "focus");
    fireEvent(
      screen.UNSAFE_getByType(ScrollView),
      "contentSizeChange",
      360,
      900,
    );
    expect(screen.queryByTestId("more-below") === null).toBe(isVisible);
  },
);

test("over the keyboard of a 360 × 800 phone at 1.15× text, the editor still names its subject", async () => {
  jest
    .spyOn(Dimensions, "get")
    .mockReturnValue({ width: 360, height: 800, scale: 3, fontScale: 1.15 });
  await openRow("Maths", "Test");
  fireEvent(screen.UNSAFE_getByType(Room).children[0], "layout", {
    nativeEvent: { layout: { height: 800 - 348 } },
  });
  fireEvent.scroll(theModal().findByType(ScrollView), {
    nativeEvent: { contentOffset: { y: 60 } },
  });
  const line = screen.getByTestId("pinned-line", {
    includeHiddenElements: true,
  });
  expect(line).toHaveTextContent(/Maths/);
  expect(line).toHaveStyle({ opacity: 1 });
});

test("a sheet that is closed before it is up waits for nothing", () => {
  modal.isSlow = true;
  act(() => {
    openSheet(titled("First"));
    closeSheet();
  });
  expect(theModal()).toBeNull();
});

test("an editor goes with a term that is deleted elsewhere, and then its screen does", async () => {
  await openRow("Term");
  await tap("Add subject");
  await act(() =>
    commit(inProfile(school.id, removeBranch(school.id, term.id))),
  );
  expect(theModal()).toBeNull();
  expect(heading(named("Y"))).toBeOnTheScreen();
});

test("a sheet outlives a profile that is deleted elsewhere", async () => {
  await tap(t("action.why"));
  await act(() => commit(removeProfile(school.id)));
  await tap("Close");
  expect(screen.getByText(t("welcome.start"))).toBeOnTheScreen();
});

test("an overall grade's editor closes when Undo brings an assessment back", async () => {
  await openRow("Maths", "Test");
  await tap("Delete");
  await tap(/Overall grade/);
  await tap("Undo");
  expect(theModal()).toBeNull();
});

test("a sheet that throws says so, and leaves its screen working", async () => {
  jest.spyOn(console, "error").mockImplementation(() => undefined);
  function Faulty() {
    throw new Error("A fault");
  }
  act(() => openSheet(<Faulty />));
  await tap(t("crash.back"));
  expect(theModal()).toBeNull();
  expect(heading(named("Y"))).toBeOnTheScreen();
});

if (Platform.OS === "ios") {
  test.each([
    [
      "Add a grade",
      async () => {
        await tap("Add a grade");
        await tap(/Maths.*Test/);
        type("Real grade", "12");
        await tap("Save");
        expect(screen.getByDisplayValue("12")).toBeOnTheScreen();
      },
    ],
    [
      "a deleted term",
      async () => {
        await openRow("Term");
        await tap(t("action.edit", { name: "Term" }));
        await tap("Delete");
        await tap("Delete");
        expect(screen.getByText("1 subject")).toBeOnTheScreen();
      },
    ],
  ])(
    "the screen of %s is left only once its sheet, held as it was, has gone",
    async (_, finish) => {
      const screens = () =>
        screen.UNSAFE_root.findAll(({ type }) => type === "RNSScreen").length;
      const atFirst = screens();
      modal.isSlow = true;
      await finish();
      expect([theModal().props.visible, screens()]).toEqual([
        false,
        atFirst + 1,
      ]);
      await act(async () => modal.dismiss());
      expect([theModal(), screens()]).toEqual([null, atFirst]);
    },
  );

  test("a sheet that is opened while another is closing waits for it", () => {
    modal.isSlow = true;
    act(() => openSheet(titled("First")));
    act(closeSheet);
    act(() => openSheet(titled("Second")));
    expect(heading("Second")).toBeNull();
    act(modal.dismiss);
    expect(theModal().props).toMatchObject({
      visible: true,
      "aria-label": "Second",
    });
  });
}
