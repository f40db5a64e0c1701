import type { ReactElement } from "react";
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";

import { MIN_TOUCH_SIZE } from "@/constants/theme";
import { useDevice } from "@/hooks/useDevice";

interface TouchableProps extends Omit<PressableProps, "style" | "onPress"> {
  onPress: () => void;
  /** Set for a control that takes rapid taps. A tap on any other blocks all controls briefly. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, the touch size, the pressed state and the tap guard. */
export function Touchable({
  role = "button",
  onPress,
  isRepeatable = false,
  style,
  ...props
}: TouchableProps): ReactElement {
  const { tapGuard } = useDevice();

  function handlePress(): void {
    if (tapGuard.isBlocking()) {
      return;
    }
    onPress();
    // After `onPress`, because a second tap is queued while a round is being generated.
    if (!isRepeatable) {
      tapGuard.startBlocking();
    }
  }

  return (
    <Pressable
      {...props}
      role={role}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
