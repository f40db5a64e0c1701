import type { ReactElement } from "react";
import { View } from "react-native";

import { SPACING } from "@/constants/theme";

/** A virtualised list measures separators, but not a `gap` on its content container. */
export function ListSeparator(): ReactElement {
  return <View style={{ height: SPACING.md }} />;
}
