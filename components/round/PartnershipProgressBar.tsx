import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { HorizontalBar } from "@/components/ui/HorizontalBar";
import { SPACING } from "@/constants/theme";
import { getPartnershipProgress } from "@/lib/session/partnershipProgress";
import type { Round, Session } from "@/lib/session/schema";
import { selectCounters } from "@/slices/selectors";
import { formatCount } from "@/utils/format";

const CYCLE_MESSAGES = {
  started: "A new partner cycle started this round.",
  completed: "A new partner cycle starts next round.",
};

export function PartnershipProgressBar({
  session,
  round,
}: {
  session: Session;
  round: Round;
}): ReactElement | null {
  const progress = getPartnershipProgress(session, round, selectCounters(session));
  if (progress === null) {
    return null;
  }
  const { playedCount, possibleCount, cycleEvent } = progress;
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
  container: { gap: SPACING.xs, paddingTop: SPACING.md },
});
