import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { StorageNotice } from "@/components/storage/StorageNotice";
import { COLUMN_STYLE } from "@/constants/theme";
import { useKeyboardPadding } from "@/hooks/useKeyboardPadding";

interface ScreenLayoutProps {
  /** Unset for a screen that positions the storage notice itself. */
  hasStorageNotice?: boolean;
  children: ReactNode;
}

/** Applies the side insets. The native header covers the top one, and each screen the bottom. */
export function ScreenLayout({
  hasStorageNotice = true,
  children,
}: ScreenLayoutProps): ReactElement {
  const { left, right } = useSafeAreaInsets();
  const paddingBottom = useKeyboardPadding();
  return (
    <View style={[styles.screen, { paddingLeft: left, paddingRight: right, paddingBottom }]}>
      <View style={COLUMN_STYLE}>{hasStorageNotice && <StorageNotice />}</View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
