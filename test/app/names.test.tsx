import { act, screen } from "@testing-library/react-native";
import times from "lodash/times";
import { DeviceEventEmitter, Platform, StyleSheet } from "react-native";

import { ScreenLayout } from "@/navigation/ScreenLayout";

import { launchApp, readStoredRegulars } from "../launchApp";
import { getButton, listCheckboxLabels, listLabels, listNotices } from "../screenQueries";
import {
  navigateBack,
  pressButton,
  pressButtons,
  selectOption,
  submitText,
  toggleCheckboxes,
  typeText,
} from "../userActions";

const NAME_FIELD = "Type or paste names";

async function openNames(modeName = "Doubles") {
  const device = await launchApp();
  await pressButton("New session");
  await selectOption(modeName);
  await pressButton(/^Names/);
  return device;
}

describe("typing", () => {
  test("adds twenty names through one field that keeps the keyboard open", async () => {
    await openNames();
    const field = screen.getByLabelText(NAME_FIELD);

    for (let index = 0; index < 20; index++) {
      await submitText(NAME_FIELD, `Name ${index}`);
    }

    expect(screen.getByText("Regulars · 20 of 20 ticked")).toBeVisible();
    expect(screen.getByLabelText(NAME_FIELD)).toBe(field);
    expect(field.props.submitBehavior).toBe("submit");
  });

  test("pads the screen for the keyboard on Android only", async () => {
    await openNames();

    act(() => DeviceEventEmitter.emit("keyboardDidShow", { endCoordinates: { height: 300 } }));

    const [frame] = screen.UNSAFE_getAllByType(ScreenLayout).at(-1)!.children;
    expect(StyleSheet.flatten(frame.props.style).paddingBottom).toBe(
      Platform.select({ android: 300, ios: 0 }),
    );
  });

  test("asks before leaving with text that has not been added", async () => {
    const { dialog } = await openNames();
    await typeText(NAME_FIELD, "Tova");

    await act(async () =>
      screen.UNSAFE_root.findAll((node) => node.props.onNativeDismissCancelled)
        .at(-1)
        .props.onNativeDismissCancelled({ nativeEvent: { dismissCount: 1 } }),
    );
    await dialog.chooseAction("Cancel");

    expect(screen.getByLabelText(NAME_FIELD)).toHaveDisplayValue("Tova");
  });
});

describe("the player count", () => {
  test("follows the names", async () => {
    await openNames();
    await submitText(NAME_FIELD, "Tova, Osk, Imre, Lale, Bram");

    await navigateBack();

    expect(screen.getByLabelText("Players: 5")).toBeVisible();
  });

  test("can add unnamed players beyond the names", async () => {
    await openNames();
    await submitText(NAME_FIELD, "Tova, Osk, Imre");

    await pressButtons("Done", "More players", "Start");

    expect(listLabels(/^Players:/)).toEqual(["Players: Imre, Osk, P4 and Tova"]);
  });
});

describe("a pasted list", () => {
  const SIGN_UP_LIST = "Thursday\n1. Tova\n2. Osk\nWaiting\n1. Bram";

  test("shows the title and the waiting list unticked", async () => {
    await openNames();

    await typeText(NAME_FIELD, SIGN_UP_LIST);

    expect(listCheckboxLabels(false)).toEqual(["Thursday", "Waiting", "Bram"]);
  });

  test("adds only the ticked names", async () => {
    await openNames();
    await typeText(NAME_FIELD, SIGN_UP_LIST);

    await toggleCheckboxes("Osk", "Bram");
    await pressButton("Add");

    expect(listCheckboxLabels()).toEqual(["Bram", "Tova"]);
  });

  test.each([
    ["already on the list", "Tova\nOsk\ntova"],
    ["Shorten this name to 40 characters", `Tova\n${"n".repeat(41)}`],
    ["how unnamed players are shown", "Tova\nP7"],
    ["at most 40 players. Untick 2 names", times(42, (index) => `Name ${index}`).join("\n")],
    ["over 20,000 characters", "Tova\n".repeat(4001)],
  ])("is kept with a message containing %j", async (expectedMessage, text) => {
    await openNames();

    await submitText(NAME_FIELD, text);

    expect(listNotices()).toEqual([expect.stringContaining(expectedMessage)]);
    expect(screen.getByLabelText(NAME_FIELD).props.value).toBe(text);
  });

  test("can have a duplicate corrected in its row", async () => {
    await openNames();
    await typeText(NAME_FIELD, "Tova\ntova");

    await typeText("Corrected name", "Tova B");
    await pressButton("Add");

    expect(listCheckboxLabels(true)).toEqual(["Tova", "Tova B"]);
  });

  test("does not add a name that is already playing", async () => {
    await openNames();
    await submitText(NAME_FIELD, "Tova");

    await submitText(NAME_FIELD, "TOVA, Osk");
    await pressButton("Done");

    expect(getButton("Names, 2 named")).toBeVisible();
  });
});

describe("in Mixed Doubles with one unknown gender", () => {
  async function addNames() {
    const device = await openNames("Mixed Doubles");
    await submitText(NAME_FIELD, "Tova (F), Osk (M), Imre (M), Lale");
    return device;
  }

  test("blocks Start and names the player", async () => {
    await addNames();

    await pressButton("Done");

    expect(getButton("Start")).toBeDisabled();
    expect(listNotices()).toEqual(["Choose man or woman for Lale in the list of names."]);
  });

  test("remembers the gender chosen on the row", async () => {
    const device = await addNames();

    await selectOption("Lale is a woman");

    expect(readStoredRegulars(device)).toContainEqual({ label: "Lale", gender: "F" });
  });

  test("starts with equal numbers", async () => {
    await addNames();

    await selectOption("Lale is a woman");
    await pressButtons("Done", "Start");

    expect(listLabels(/^Players:/)).toEqual([
      "Players: Imre (man), Lale (woman), Osk (man) and Tova (woman)",
    ]);
  });

  test("blocks Start for unequal numbers", async () => {
    await addNames();

    await selectOption("Lale is a man");
    await pressButton("Done");

    expect(listNotices()).toEqual([expect.stringContaining("equal numbers")]);
  });
});
