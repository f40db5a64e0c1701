import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { StorageNotice } from "@/components/storage/StorageNotice";

/** Applies the side insets. The native header covers the top one, and each screen the bottom. */
export function ScreenLayout({ children }: PropsWithChildren): ReactElement {
  const { left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingLeft: left, paddingRight: right }]}>
      <StorageNotice />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
