import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";
import { useContentStyle } from "@/hooks/useContentStyle";
import { useTheme } from "@/hooks/useTheme";

/** Content that stays below a scrolling area, above the bottom inset. */
export function PinnedFooter({ children }: PropsWithChildren): ReactElement {
  const theme = useTheme();
  return (
    <View style={[styles.footer, { backgroundColor: theme.card, borderColor: theme.border }]}>
      <View style={[styles.content, useContentStyle()]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { borderTopWidth: 1 },
  content: { gap: SPACING.xs, paddingTop: SPACING.sm },
});
