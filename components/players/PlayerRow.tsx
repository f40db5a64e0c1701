import compact from "lodash/compact";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Chip, type ChipProps } from "@/components/ui/Chip";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Touchable } from "@/components/ui/Touchable";
import { SPACING } from "@/constants/theme";
import { useAppDispatch } from "@/hooks/useAppDispatch";
import { useMarkPlayerLeft } from "@/hooks/useMarkPlayerLeft";
import { useTheme } from "@/hooks/useTheme";
import type { PlayerCounters } from "@/lib/session/counters";
import { findFixedPartnerId } from "@/lib/session/fixedPairs";
import { findPlayer } from "@/lib/session/players";
import { findCurrentRound, findPlayerMatch } from "@/lib/session/rounds";
import type { Player, Session } from "@/lib/session/schema";
import { setPlayerStatus } from "@/slices/sessionSlice";
import { formatAccessibleNames, formatName, formatRestCount } from "@/utils/format";
import { formatLocation } from "@/utils/roundMessages";

import { PlayerLabel } from "./PlayerLabel";

/** Where the player is this round. `null` for an active player before the first round. */
function getLocationChip(session: Session, player: Player): ChipProps | null {
  const round = findCurrentRound(session);
  if (player.status === "left") {
    return { label: "Left", tone: "neutral" };
  }
  if (!round) {
    return null;
  }
  const tone = findPlayerMatch(round, player.id) ? "accent" : "neutral";
  return { label: formatLocation(round, player.id), tone };
}

interface PlayerRowProps {
  session: Session;
  player: PlayerCounters;
  onPress: () => void;
}

export function PlayerRow({ session, player, onPress }: PlayerRowProps): ReactElement {
  const { tones } = useTheme();
  const dispatch = useAppDispatch();
  const markPlayerLeft = useMarkPlayerLeft(session);
  const isActive = player.status === "active";
  const location = getLocationChip(session, player);
  const partner = findPlayer(session.players, findFixedPartnerId(session.fixedPairs, player.id));
  const counts = `Played ${player.played} · Rested ${formatRestCount(player)}`;
  const notes = compact([
    partner && `Fixed pair with ${formatName(partner)}`,
    session.requestedRestIds?.includes(player.id) && "Sits out next round",
  ]);
  const description = compact([formatAccessibleNames([player]), location?.label, counts, ...notes]);

  return (
    <Card isCompact style={[styles.card, !isActive && styles.dimmed]}>
      <Touchable
        aria-label={description.join(", ")}
        accessibilityHint="Opens this player's settings"
        style={styles.summary}
        onPress={onPress}
      >
        <View style={styles.details}>
          <PlayerLabel player={player} variant="player" tone={isActive ? undefined : "neutral"} />
          <AppText variant="caption" tone="neutral">
            {counts}
          </AppText>
          {notes.map((note) => (
            <AppText key={note} variant="small" tone="accent">
              {note}
            </AppText>
          ))}
        </View>
        {location && <Chip {...location} />}
        <Icon name="chevron-forward" color={tones.neutral.text} />
      </Touchable>
      {isActive ? (
        <IconButton
          icon="exit-outline"
          accessibilityLabel={`Mark ${player.label} left`}
          onPress={() => markPlayerLeft(player)}
        />
      ) : (
        <Button
          variant="secondary"
          label="Rejoin"
          accessibilityLabel={`Rejoin ${player.label}`}
          onPress={() => dispatch(setPlayerStatus({ id: player.id, status: "active" }))}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", paddingVertical: SPACING.sm },
  // Removes the card surface. Reduced opacity would lower the text contrast.
  dimmed: { backgroundColor: "transparent", boxShadow: [] },
  summary: { flex: 1, flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  details: { flex: 1, gap: 2 },
});
