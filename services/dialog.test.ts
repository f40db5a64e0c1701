import { Alert, Platform } from "react-native";

import { showNativeDialog } from "./dialog";

function openDialog() {
  const alert = jest.spyOn(Alert, "alert").mockImplementation(() => {});
  const result = showNativeDialog({
    title: "Title",
    message: "Message",
    actions: [
      { label: "Save", value: "save" },
      { label: "Discard", value: "discard", isDestructive: true },
    ],
  });
  const [, , buttons = [], options] = alert.mock.lastCall!;
  return { result, buttons, options };
}

test("orders the buttons by the platform's convention", () => {
  const expectedLabels = Platform.select({
    ios: ["Save", "Discard", "Cancel"],
    android: ["Cancel", "Discard", "Save"],
  });

  expect(openDialog().buttons.map((button) => button.text)).toEqual(expectedLabels);
});

test.each([
  { style: "default", expected: "save" },
  { style: "destructive", expected: "discard" },
  { style: "cancel", expected: null },
])("resolves to $expected for the $style button", async ({ style, expected }) => {
  const { result, buttons } = openDialog();

  buttons.find((button) => button.style === style)?.onPress?.();

  expect(await result).toBe(expected);
});

test("resolves to null when Android dismisses the dialog", async () => {
  const { result, options } = openDialog();

  options?.onDismiss?.();

  expect(options?.cancelable).toBe(true);
  expect(await result).toBeNull();
});
