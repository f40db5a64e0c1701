import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS } from "@/constants/theme";

import { AppText } from "./AppText";
import { Card } from "./Card";
import type { IconName } from "./Icon";
import { IconBox } from "./IconBox";

interface TotalTileProps {
  icon: IconName;
  label: string;
  value: number | string;
  /** Qualifies `value`. */
  note?: string;
}

/** Grows to share a `Row` with other tiles. */
export function TotalTile({ icon, label, value, note }: TotalTileProps): ReactElement {
  return (
    <Card
      isCompact
      accessible
      aria-label={`${label}: ${value}${note ? ` ${note}` : ""}`}
      style={styles.tile}
    >
      <IconBox icon={icon} size={32} />
      <View>
        <AppText variant="heading">{value}</AppText>
        <AppText variant="caption" tone="neutral">
          {label}
        </AppText>
        {note && (
          <AppText variant="caption" tone="neutral">
            {note}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexShrink: 1, alignSelf: "stretch", borderRadius: RADIUS.md },
});
