import type { ReactElement } from "react";
import { FlatList, type FlatListProps } from "react-native";

import { useContentStyle } from "@/hooks/useContentStyle";

/** A list that scrolls clear of the keyboard, and takes taps without closing it. */
export function FormList<Item>(props: FlatListProps<Item>): ReactElement {
  return (
    <FlatList
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // Android's default detaches a focused field when the keyboard covers its row.
      removeClippedSubviews={false}
      contentContainerStyle={useContentStyle()}
      {...props}
    />
  );
}
