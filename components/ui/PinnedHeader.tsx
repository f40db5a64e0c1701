import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { COLUMN_STYLE, SPACING } from "@/constants/theme";

/** Content that stays above a scrolling area. */
export function PinnedHeader({ children }: PropsWithChildren): ReactElement {
  return <View style={[COLUMN_STYLE, styles.header]}>{children}</View>;
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingVertical: SPACING.xs },
});
