import type { ReactElement } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { useTheme } from "@/hooks/useTheme";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface StackedButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A narrow button with its icon above its label. */
export function StackedButton({
  icon,
  label,
  accessibilityLabel = label,
  style,
  ...props
}: StackedButtonProps): ReactElement {
  return (
    <Touchable {...props} aria-label={accessibilityLabel} style={[styles.button, style]}>
      <Icon name={icon} color={useTheme().tones.accent.text} size={20} />
      <AppText variant="small" tone="accent">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center" },
});
