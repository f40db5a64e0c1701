import type { ReactElement } from "react";
import { Platform, Text, type TextProps } from "react-native";

import { TYPOGRAPHY, type TextVariant, type Tone } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

/**
 * Android can draw text wider than it measures it, so a label sized to its content loses its last
 * word (react-native issue 53286). A trailing en space is measured, but never causes a line break.
 */
const TRAILING_PADDING = Platform.OS === "android" ? "\u2002" : "";

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Omit for the primary text colour. */
  tone?: Tone;
}

export function AppText({
  variant = "body",
  tone,
  style,
  children,
  ...props
}: AppTextProps): ReactElement {
  const theme = useTheme();
  const color = tone ? theme.tones[tone].text : theme.text;
  const hasSeveralWords = typeof children === "string" && children.includes(" ");
  return (
    <Text {...props} style={[TYPOGRAPHY[variant], { color, flexShrink: 1 }, style]}>
      {hasSeveralWords ? children + TRAILING_PADDING : children}
    </Text>
  );
}
