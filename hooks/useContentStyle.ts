import type { ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { COLUMN_STYLE, SPACING } from "@/constants/theme";

/** The column style for content that reaches the bottom edge of the display. */
export function useContentStyle(): ViewStyle {
  return { ...COLUMN_STYLE, paddingBottom: useSafeAreaInsets().bottom + SPACING.sm };
}
