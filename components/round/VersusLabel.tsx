import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";

export function VersusLabel(): ReactElement {
  return (
    <AppText variant="small" tone="neutral" style={styles.label}>
      vs
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { alignSelf: "center", flexShrink: 0, paddingHorizontal: 3 },
});
