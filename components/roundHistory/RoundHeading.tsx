import compact from "lodash/compact";
import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Chip } from "@/components/ui/Chip";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { Touchable } from "@/components/ui/Touchable";
import { SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { useTimeFormat } from "@/hooks/useTimeFormat";
import { countUnscoredMatches } from "@/lib/session/rounds";
import type { Round } from "@/lib/session/schema";

interface RoundHeadingProps {
  round: Round;
  isCurrent: boolean;
  onRoundPress: (roundNumber: number) => void;
}

export const RoundHeading = memo(function RoundHeading({
  round,
  isCurrent,
  onRoundPress,
}: RoundHeadingProps): ReactElement {
  const theme = useTheme();
  const title = `Round ${round.number}`;
  const time = useTimeFormat().formatTime(round.createdAt);
  const unscoredCount = countUnscoredMatches(round);
  const unscoredLabel = unscoredCount > 0 && !isCurrent ? `${unscoredCount} unscored` : null;

  return (
    <Touchable
      aria-label={compact([title, time, isCurrent && "current", unscoredLabel]).join(", ")}
      onPress={() => onRoundPress(round.number)}
      style={[styles.heading, { backgroundColor: theme.background }]}
    >
      <Row style={styles.details}>
        <SectionHeading title={title} />
        <AppText variant="caption" tone="neutral">
          {time}
        </AppText>
        {isCurrent && <Chip label="Current" tone="accent" />}
        {unscoredLabel && <Chip label={unscoredLabel} tone="warning" />}
      </Row>
      <Icon name="chevron-forward" color={theme.tones.neutral.text} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", paddingVertical: SPACING.sm },
  details: { flex: 1 },
});
