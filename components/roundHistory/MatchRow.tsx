import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { PlayerLabels } from "@/components/players/PlayerLabel";
import { VersusLabel } from "@/components/round/VersusLabel";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { RADIUS, SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { getMatchOutcome, getSidePlayers, SIDES } from "@/lib/session/participation";
import type { Match, Player } from "@/lib/session/schema";
import { formatAccessibleNames } from "@/utils/format";

const OUTCOME_VERBS = { won: "beat", lost: "lost to", unscored: "against" };

function TeamCell({ players, isWinner }: { players: Player[]; isWinner: boolean }): ReactElement {
  const { fill, text } = useTheme().tones[isWinner ? "success" : "neutral"];
  // Two labels with gender badges do not fit side by side.
  const LabelContainer = players[0].gender === null ? Row : View;
  return (
    <View style={[styles.team, { backgroundColor: fill }]}>
      <LabelContainer style={styles.labels}>
        <PlayerLabels players={players} tone={isWinner ? "success" : undefined} />
      </LabelContainer>
      {isWinner && <Icon name="checkmark-circle" color={text} />}
    </View>
  );
}

interface MatchRowProps {
  match: Match;
  /** All players of the session. */
  players: Player[];
}

export const MatchRow = memo(function MatchRow({ match, players }: MatchRowProps): ReactElement {
  const [teamA, teamB] = SIDES.map((side) => getSidePlayers(players, match, side));
  const outcome = getMatchOutcome(match, "A");
  const title = `Court ${match.court}`;
  const description = `${formatAccessibleNames(teamA)} ${OUTCOME_VERBS[outcome]} ${formatAccessibleNames(teamB)}`;

  return (
    <View
      accessible
      aria-label={`${title}: ${description}${outcome === "unscored" ? ", no result" : ""}`}
      style={styles.row}
    >
      <View style={styles.court}>
        <AppText variant="small" tone="neutral">
          {title}
        </AppText>
        {outcome === "unscored" && (
          <AppText variant="small" tone="warning">
            No result
          </AppText>
        )}
      </View>
      <TeamCell players={teamA} isWinner={match.winner === "A"} />
      <VersusLabel />
      <TeamCell players={teamB} isWinner={match.winner === "B"} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  court: { width: "21%", justifyContent: "center" },
  team: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    padding: SPACING.sm,
    borderRadius: RADIUS.sm,
  },
  labels: { flex: 1 },
});
