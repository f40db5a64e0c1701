import { useEffect, useRef, type ReactElement, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { COLUMN_STYLE, SPACING } from "@/constants/theme";
import { useContentStyle } from "@/hooks/useContentStyle";
import { useTheme } from "@/hooks/useTheme";

interface ScrollScreenProps {
  children: ReactNode;
  /** Pinned above the bottom inset. */
  footer?: ReactNode;
  /** The content scrolls to the top whenever this value changes. */
  scrollResetKey?: string;
}

export function ScrollScreen({
  children,
  footer,
  scrollResetKey,
}: ScrollScreenProps): ReactElement {
  const theme = useTheme();
  const bottomEdgeStyle = useContentStyle();
  const scrollViewRef = useRef<ScrollView>(null);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        contentContainerStyle={[styles.content, footer ? COLUMN_STYLE : bottomEdgeStyle]}
      >
        {children}
      </ScrollView>
      {footer && (
        <View style={[styles.footer, { backgroundColor: theme.card, borderColor: theme.border }]}>
          <View style={[styles.footerContent, bottomEdgeStyle]}>{footer}</View>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
  footer: { borderTopWidth: 1 },
  footerContent: { gap: SPACING.sm, paddingTop: SPACING.sm },
});
