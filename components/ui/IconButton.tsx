import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { RADIUS } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  disabled?: boolean;
  /** Omits the outline. */
  isPlain?: boolean;
  /** See `Touchable`. */
  isRepeatable?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  isPlain = false,
  ...props
}: IconButtonProps): ReactElement {
  const theme = useTheme();
  return (
    <Touchable
      {...props}
      aria-label={accessibilityLabel}
      style={[styles.button, { borderColor: isPlain ? "transparent" : theme.outline }]}
    >
      <Icon name={icon} color={isPlain ? theme.tones.neutral.text : theme.text} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.md,
    borderWidth: 1,
  },
});
