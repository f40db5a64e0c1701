import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Row";
import { SPACING } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useAppDispatch } from "@/hooks/useAppDispatch";
import { findRegenerateBlocker, type RegenerateBlocker } from "@/lib/session/generation";
import type { Round, Session } from "@/lib/session/schema";
import { regenerateRound } from "@/slices/sessionThunks";
import { formatCount, MODE_NAMES } from "@/utils/format";

// One line is always shown, so that the first result does not move the Win buttons.
const DEFAULT_HINT = "Tap Win for the winners. Tap again to undo.";
const BLOCKER_HINTS: Record<RegenerateBlocker, string> = {
  hasResult: "To regenerate, undo the results of this round.",
  tooFewPlayers: "Too few players remain to regenerate.",
  noAlternative: "No other fair match-up exists this round.",
};

export function RoundSummary({ session, round }: { session: Session; round: Round }): ReactElement {
  const dispatch = useAppDispatch();
  const blocker = findRegenerateBlocker(session, round);
  const courtsInUse = `${round.matches.length} of ${formatCount(session.courtNumbers.length, "court")}`;
  useAnnouncement(`Round ${round.number} is ready`, round.createdAt);

  return (
    <View style={styles.summary}>
      <Row isSpread>
        <AppText role="heading" variant="display">{`Round ${round.number}`}</AppText>
        <Button
          variant="secondary"
          icon="shuffle"
          label="Regenerate"
          disabled={blocker !== null}
          onPress={() => dispatch(regenerateRound())}
        />
      </Row>
      <AppText
        variant="label"
        tone="neutral"
      >{`${MODE_NAMES[session.mode]} · ${courtsInUse} · ${round.restingIds.length} resting`}</AppText>
      <AppText variant="caption" tone="neutral">
        {blocker ? BLOCKER_HINTS[blocker] : DEFAULT_HINT}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.xs },
});
