import { act, fireEvent, screen } from "@testing-library/react-native";

import { TAP_INTERVAL_MS } from "./ManualClock";
import { getButton, getWinButton, type Name } from "./screenQueries";

const REPEATED_TAP_DELAY_MS = 150;

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Does not await the press handler, which stays pending while its dialog is open. */
async function pressElement(element: ReturnType<typeof getButton>, delayMs = TAP_INTERVAL_MS) {
  jest.setSystemTime(Date.now() + delayMs);
  await act(async () => {
    fireEvent.press(element);
  });
}

export async function pressButton(name: Name, pressCount = 1) {
  for (let index = 0; index < pressCount; index++) {
    await pressElement(getButton(name));
  }
}

export async function pressButtons(...names: Name[]) {
  for (const name of names) {
    await pressButton(name);
  }
}

/** Presses 150 ms after the previous press, as the second half of a double tap does. */
export async function pressButtonRapidly(name: Name) {
  await pressElement(getButton(name), REPEATED_TAP_DELAY_MS);
}

/** Presses twice before React renders the result of the first press. */
export async function doubleTapButton(name: Name) {
  const button = getButton(name);
  jest.setSystemTime(Date.now() + TAP_INTERVAL_MS);
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

export async function selectOption(name: Name) {
  await pressElement(screen.getByRole("radio", { name }));
}

export async function toggleCheckboxes(...names: Name[]) {
  for (const name of names) {
    await pressElement(screen.getByRole("checkbox", { name }));
  }
}

export async function typeText(fieldLabel: string, text: string) {
  await act(async () => fireEvent.changeText(screen.getByLabelText(fieldLabel), text));
}

/** Types `text` and presses the return key. */
export async function submitText(fieldLabel: string, text: string) {
  await typeText(fieldLabel, text);
  await act(async () => fireEvent(screen.getByLabelText(fieldLabel), "submitEditing"));
}

export async function openPlayerSettings(label: string) {
  await pressButtons("Players", new RegExp(`^${label}(,| \\()`));
}

export async function pressWin(court: number, side: "A" | "B") {
  await pressElement(getWinButton(court, side));
}

/** Emits the event of the native back arrow or back gesture on the top screen. */
export async function navigateBack() {
  const nativeScreens = screen.UNSAFE_root.findAll(
    (node) => typeof node.type === "string" && node.props.onDismissed,
  );
  await act(async () =>
    nativeScreens.at(-1).props.onDismissed({ nativeEvent: { dismissCount: 1 } }),
  );
}

export async function setStepper(label: string, expectedValue: number) {
  const value = screen.getByLabelText(new RegExp(`^${label}: `)).props.children;
  const direction = expectedValue > value ? "More" : "Fewer";
  await pressButton(`${direction} ${label.toLowerCase()}`, Math.abs(expectedValue - value));
}

export async function fillInSetup(modeName: string, courtCount: number, playerCount: number) {
  await pressButton("New session");
  await selectOption(modeName);
  await setStepper("Courts", courtCount);
  await setStepper("Players", playerCount);
}

export async function startNewSession(modeName: string, courtCount: number, playerCount: number) {
  await fillInSetup(modeName, courtCount, playerCount);
  await pressButton("Start");
}

/** Generates rounds, and records side A as the winner on every court. */
export async function playRounds(roundCount: number) {
  for (let index = 0; index < roundCount; index++) {
    await pressButton(/^Generate (First|Next) Round$/);
    const courtCount = screen.getAllByRole("heading", { name: /^Court \d$/ }).length;
    for (let court = 1; court <= courtCount; court++) {
      await pressWin(court, "A");
    }
  }
}

/** Opens the Players sheet, presses each button, and closes the sheet. */
export async function changePlayers(...buttonNames: string[]) {
  await pressButtons("Players", ...buttonNames, "Close");
}
