import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { PlayerLabel } from "@/components/players/PlayerLabel";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Chip, type ChipProps } from "@/components/ui/Chip";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { Touchable } from "@/components/ui/Touchable";
import { SPACING } from "@/constants/theme";
import { sortByLabel } from "@/lib/names/names";
import { findPlayerMatch } from "@/lib/session/rounds";
import type { Player, Round, Session } from "@/lib/session/schema";
import { canSwapPlayers, findFairestSubstitute, listSubstitutes } from "@/lib/session/substitution";
import { getPlayerNoun } from "@/utils/format";
import { formatLocation } from "@/utils/roundMessages";

interface SwapCandidatesProps {
  session: Session;
  round: Round;
  /** The player to replace. */
  player: Player;
  onSelect: (otherId: string) => void;
}

export function SwapCandidates({
  session,
  round,
  player,
  onSelect,
}: SwapCandidatesProps): ReactElement {
  const substitutes = listSubstitutes(session, round, player);
  const fairestSubstitute = findFairestSubstitute(round, substitutes);
  const courtPlayers = sortByLabel(session.players).filter(
    (other) => findPlayerMatch(round, other.id) && canSwapPlayers(round, player, other),
  );

  function renderCandidate(other: Player): ReactElement {
    const chip: ChipProps =
      other === fairestSubstitute
        ? { label: "Next in line", tone: "accent" }
        : { label: formatLocation(round, other.id), tone: "neutral" };
    return (
      <Touchable
        key={other.id}
        aria-label={`${other.label}, ${chip.label}`}
        onPress={() => onSelect(other.id)}
      >
        <Card isCompact style={styles.candidate}>
          <PlayerLabel player={other} variant="player" />
          <Chip {...chip} />
        </Card>
      </Touchable>
    );
  }

  return (
    <>
      <View style={styles.section}>
        <SectionHeading title="Bring on" />
        {substitutes.map(renderCandidate)}
        {substitutes.length === 0 && (
          <AppText tone="neutral">{`No ${getPlayerNoun(player.gender)} is free this round.`}</AppText>
        )}
      </View>
      {courtPlayers.length > 0 && (
        <View style={styles.section}>
          <SectionHeading title="Or change places with" />
          {courtPlayers.map(renderCandidate)}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, paddingTop: SPACING.sm },
  candidate: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
});
