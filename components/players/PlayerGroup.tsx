import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Row } from "@/components/ui/Row";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { SPACING } from "@/constants/theme";
import { sortByLabel } from "@/lib/names/names";
import type { Player } from "@/lib/session/schema";
import { formatAccessibleNames } from "@/utils/format";

import { PlayerChips } from "./PlayerChips";

interface PlayerGroupProps {
  title: string;
  players: Player[];
  /** See `PlayerLabel`. */
  showsStatus?: boolean;
}

/** A heading with the count, then the names from A to Z, starting on the same line. */
export function PlayerGroup({ title, players, showsStatus }: PlayerGroupProps): ReactElement {
  const sortedPlayers = sortByLabel(players);
  const names = formatAccessibleNames(sortedPlayers, showsStatus) || "nobody";
  return (
    <Row accessible aria-label={`${title}: ${names}`} gap="xs">
      <View style={styles.heading}>
        <SectionHeading title={`${title} · ${players.length}`} />
      </View>
      <PlayerChips players={sortedPlayers} showsStatus={showsStatus} />
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { paddingRight: SPACING.xs, paddingVertical: 2 },
});
