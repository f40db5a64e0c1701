import { useEffect, useState } from "react";
import { Keyboard, Platform } from "react-native";

/**
 * The bottom padding that keeps a screen above the keyboard. An edge-to-edge Android window is not
 * resized for it. On iOS this is 0, because scroll views adjust their own insets.
 */
export function useKeyboardPadding(): number {
  const [keyboardHeight, setKeyboardHeight] = useState(0);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener("keyboardDidShow", (event) =>
        setKeyboardHeight(event.endCoordinates.height),
      ),
      Keyboard.addListener("keyboardDidHide", () => setKeyboardHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return Platform.OS === "android" ? keyboardHeight : 0;
}
