import { screen } from "@testing-library/react-native";

export type Name = string | RegExp;

export function getButton(name: Name) {
  return screen.getByRole("button", { name });
}

export function getHeading(name: Name) {
  return screen.getByRole("heading", { name });
}

export function getWinButton(court: number, side: "A" | "B") {
  const buttons = screen.getAllByRole("button", { name: new RegExp(`wins? on court ${court}$`) });
  return buttons[side === "A" ? 0 : 1];
}

export function listButtonLabels(name?: Name): string[] {
  return screen.queryAllByRole("button", { name }).map((button) => button.props.accessibilityLabel);
}

export function listLabels(pattern: RegExp): string[] {
  return screen
    .queryAllByLabelText(pattern)
    .map(({ props }) => props.accessibilityLabel ?? props["aria-label"]);
}

export function listNotices(): string[] {
  return screen.queryAllByRole("alert").map((notice) => notice.props.children.trimEnd());
}

export function listTexts(pattern: RegExp): string[] {
  return screen.queryAllByText(pattern).map((text) => String(text.props.children).trimEnd());
}

export function listCheckboxLabels(checked?: boolean): string[] {
  return screen.queryAllByRole("checkbox", { checked }).map((box) => box.props.accessibilityLabel);
}
