import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native";

import { TYPOGRAPHY, type TextVariant, type Tone } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Omit for the primary text colour. */
  tone?: Tone;
}

export function AppText({ variant = "body", tone, style, ...props }: AppTextProps): ReactElement {
  const theme = useTheme();
  const color = tone ? theme.tones[tone].text : theme.text;
  return <Text {...props} style={[TYPOGRAPHY[variant], { color, flexShrink: 1 }, style]} />;
}
