import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { SPACING, type TextVariant, type Tone } from "@/constants/theme";
import type { Player } from "@/lib/session/schema";

import { GenderBadge } from "./GenderBadge";

/** A longer name is set in smaller text, so that it takes at most two or three lines. */
const MAX_LARGE_LABEL_LENGTH = 20;

export interface PlayerLabelOptions {
  variant?: TextVariant;
  tone?: Tone;
  /** Marks a player who has left. Unset in a past round, in which they were present. */
  showsStatus?: boolean;
}

/** A long name wraps and is never truncated. */
export function PlayerLabel({
  player,
  variant = "label",
  tone,
  showsStatus = false,
}: PlayerLabelOptions & { player: Player }): ReactElement {
  const hasLeft = showsStatus && player.status === "left";
  const isLong = player.label.length > MAX_LARGE_LABEL_LENGTH;
  return (
    <View style={[styles.label, styles.wrapping]}>
      <View style={styles.label}>
        <AppText variant={isLong ? "label" : variant} tone={hasLeft ? "neutral" : tone}>
          {player.label}
        </AppText>
        {player.gender && <GenderBadge gender={player.gender} />}
      </View>
      {hasLeft && (
        <AppText variant="small" tone="error">
          Left
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1, flexDirection: "row", alignItems: "center", columnGap: SPACING.xs },
  wrapping: { flexWrap: "wrap" },
});
