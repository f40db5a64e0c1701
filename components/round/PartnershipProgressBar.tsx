import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { HorizontalBar } from "@/components/ui/HorizontalBar";
import { SPACING } from "@/constants/theme";
import { getPartnershipProgress } from "@/lib/session/partnershipProgress";
import type { Session } from "@/lib/session/schema";
import { selectCounters } from "@/slices/selectors";
import { formatCount } from "@/utils/format";

const CYCLE_MESSAGES = {
  started: "A new partner cycle started this round.",
  completed: "A new partner cycle starts next round.",
};

/** Renders nothing where no team is possible, as in Singles. */
export function PartnershipProgressBar({ session }: { session: Session }): ReactElement | null {
  const { playedCount, possibleCount, cycleEvent } = getPartnershipProgress(
    session.mode,
    selectCounters(session),
  );
  if (possibleCount === 0) {
    return null;
  }
  return (
    <View style={styles.container}>
      <HorizontalBar value={playedCount} maxValue={possibleCount} height={6} />
      <AppText
        variant="small"
        tone="neutral"
      >{`${playedCount} of ${formatCount(possibleCount, "partnership")} played`}</AppText>
      {cycleEvent && (
        <AppText variant="small" tone="accent">
          {CYCLE_MESSAGES[cycleEvent]}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs },
});
