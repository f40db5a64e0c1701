import type { ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MAX_CONTENT_WIDTH, SPACING } from "@/constants/theme";

/** The padded, centred column that holds a screen's content. */
export const COLUMN_STYLE: ViewStyle = {
  width: "100%",
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: "center",
  paddingHorizontal: SPACING.lg,
};

/** The column style for content that reaches the bottom edge of the display. */
export function useContentStyle(): ViewStyle {
  return { ...COLUMN_STYLE, paddingBottom: useSafeAreaInsets().bottom + SPACING.md };
}
