import { useEffect, useRef, type ReactElement, type ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { COLUMN_STYLE, SPACING } from "@/constants/theme";
import { useContentStyle } from "@/hooks/useContentStyle";

import { PinnedFooter } from "./PinnedFooter";

interface ScrollScreenProps {
  children: ReactNode;
  /** Pinned above the bottom inset. */
  footer?: ReactNode;
  /** The content scrolls to the top whenever this value changes. */
  scrollResetKey?: string;
  /** Uses the whole width of a tablet, and small gaps. */
  isDense?: boolean;
}

export function ScrollScreen({
  children,
  footer,
  scrollResetKey,
  isDense = false,
}: ScrollScreenProps): ReactElement {
  const bottomEdgeStyle = useContentStyle();
  const scrollViewRef = useRef<ScrollView>(null);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          footer ? COLUMN_STYLE : bottomEdgeStyle,
          isDense && styles.dense,
        ]}
      >
        {children}
      </ScrollView>
      {footer && <PinnedFooter>{footer}</PinnedFooter>}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
  dense: { maxWidth: "100%", gap: 6, paddingTop: 0, paddingHorizontal: SPACING.md },
});
