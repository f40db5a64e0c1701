import { render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { AppText } from "./AppText";

test("pads a label of several words on Android only", () => {
  render(<AppText>End session</AppText>);

  expect(screen.getByText("End session").props.children).toBe(
    Platform.select({ android: "End session\u2002", ios: "End session" }),
  );
});
