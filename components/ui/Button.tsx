import type { ReactElement } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { RADIUS, SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** `text` and `destructive` have no fill or outline. */
  variant?: "primary" | "secondary" | "text" | "destructive";
  icon?: IconName;
  disabled?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  disabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const theme = useTheme();
  const { color, ...surfaceStyle } = {
    primary: { color: theme.textOnAccent, backgroundColor: theme.accent },
    secondary: { color: theme.text, borderColor: theme.outline, borderWidth: 1 },
    text: { color: theme.tones.accent.text },
    destructive: { color: theme.tones.error.text },
  }[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, surfaceStyle, style]}
    >
      {icon && <Icon name={icon} color={color} />}
      <AppText variant="label" style={[styles.label, { color }]}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
  },
  label: { textAlign: "center" },
});
