import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef, type ReactElement, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { StorageNotice } from "@/components/storage/StorageNotice";
import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { COLUMN_STYLE, RADIUS, SPACING } from "@/constants/theme";
import { useContentStyle } from "@/hooks/useContentStyle";
import { useTheme } from "@/hooks/useTheme";

interface SheetProps {
  title: string;
  subtitle: string;
  /** Pinned below the title. */
  action?: ReactNode;
  /** When this value changes, the list scrolls to its end to show the added content. */
  scrollToEndKey?: number;
  /** The list scrolls to this position whenever it changes. */
  scrollOffset?: number;
  children: ReactNode;
}

/**
 * The content of a `formSheet` route. On iOS, react-native-screens sizes the scroll view only if
 * it is a direct child of the screen that follows at most one non-collapsable header view.
 */
export function Sheet({
  title,
  subtitle,
  action,
  scrollToEndKey,
  scrollOffset = 0,
  children,
}: SheetProps): ReactElement {
  const theme = useTheme();
  const navigation = useNavigation();
  const contentStyle = useContentStyle();
  const scrollViewRef = useRef<ScrollView>(null);
  const handledKeyRef = useRef(scrollToEndKey);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: scrollOffset, animated: false });
  }, [scrollOffset]);

  function handleContentSizeChange(): void {
    if (scrollToEndKey !== undefined && handledKeyRef.current !== scrollToEndKey) {
      handledKeyRef.current = scrollToEndKey;
      scrollViewRef.current?.scrollToEnd();
    }
  }

  return (
    <>
      <View collapsable={false} style={[COLUMN_STYLE, styles.header]}>
        <View style={[styles.grabber, { backgroundColor: theme.outline }]} />
        <View style={styles.titleRow}>
          <View style={styles.titles}>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            <AppText variant="caption" tone="neutral">
              {subtitle}
            </AppText>
          </View>
          <IconButton icon="close" accessibilityLabel="Close" onPress={navigation.goBack} />
        </View>
        {action}
        <StorageNotice />
      </View>
      {/* Without nestedScrollEnabled, a downward drag on Android moves the sheet, not the list. */}
      <ScrollView
        ref={scrollViewRef}
        nestedScrollEnabled
        onContentSizeChange={handleContentSizeChange}
        contentContainerStyle={[contentStyle, styles.content]}
      >
        {children}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingVertical: SPACING.sm },
  grabber: { alignSelf: "center", width: 40, height: 4, borderRadius: RADIUS.pill },
  titleRow: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  titles: { flex: 1 },
  content: { gap: SPACING.sm, paddingTop: SPACING.xs },
});
