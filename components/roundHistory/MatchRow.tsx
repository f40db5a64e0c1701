import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { TeamLabel } from "@/components/players/TeamLabel";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { getMatchOutcome } from "@/lib/session/participation";
import type { Match, Player, PlayerIdPair } from "@/lib/session/schema";
import { listTeams } from "@/lib/session/teams";
import { formatAccessibleNames } from "@/utils/format";

import { getOutcomeChip } from "./outcomeChip";

const OUTCOME_VERBS = { won: "beat", lost: "lost to", unscored: "against" };

interface MatchRowProps {
  match: Match;
  /** All players of the session. */
  players: Player[];
  fixedPairs?: PlayerIdPair[];
  isCurrent: boolean;
}

export const MatchRow = memo(function MatchRow({
  match,
  players,
  fixedPairs,
  isCurrent,
}: MatchRowProps): ReactElement {
  const { tones } = useTheme();
  const teams = listTeams(match, players, fixedPairs);
  const title = `Court ${match.court}`;
  const status = match.winner === null ? getOutcomeChip("unscored", isCurrent) : null;
  const description = teams
    .map(
      (team) =>
        formatAccessibleNames(team.players, isCurrent) + (team.isFixedPair ? " (fixed pair)" : ""),
    )
    .join(` ${OUTCOME_VERBS[getMatchOutcome(match, "A")]} `);

  return (
    <View
      accessible
      aria-label={`${title}: ${description}${status ? `, ${status.label.toLowerCase()}` : ""}`}
      style={styles.row}
    >
      <View style={styles.court}>
        <AppText variant="small" tone="neutral">
          {title}
        </AppText>
        {status && (
          <AppText variant="small" tone={status.tone}>
            {status.label}
          </AppText>
        )}
      </View>
      <View style={styles.teams}>
        {teams.map(({ side, isWinner, ...team }) => (
          <View
            key={side}
            style={[styles.team, { backgroundColor: tones[isWinner ? "success" : "neutral"].fill }]}
          >
            <TeamLabel {...team} showsStatus={isCurrent} tone={isWinner ? "success" : undefined} />
            {isWinner && <Icon name="checkmark-circle" color={tones.success.text} />}
          </View>
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  court: { minWidth: "20%", justifyContent: "center", paddingRight: SPACING.xs },
  teams: { flex: 1, gap: 1, borderRadius: SPACING.sm, overflow: "hidden" },
  team: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
});
