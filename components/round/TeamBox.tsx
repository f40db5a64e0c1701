import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { TeamLabel } from "@/components/players/TeamLabel";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import type { Team } from "@/lib/session/teams";
import { formatLabels } from "@/utils/format";

/** Fits "Win" and "Won", so that a result does not change how the names wrap. */
const RESULT_LABEL_WIDTH = 30;

interface TeamBoxProps {
  team: Team;
  court: number;
  /** See `PlayerLabel`. */
  showsStatus: boolean;
  /** Omit for a read-only match, which has no Win button. */
  onWinPress?: () => void;
}

export function TeamBox({ team, court, showsStatus, onWinPress }: TeamBoxProps): ReactElement {
  const { players, isWinner, isFixedPair } = team;
  const theme = useTheme();
  const width = RESULT_LABEL_WIDTH * useWindowDimensions().fontScale + 2 * SPACING.md;
  const tone = isWinner ? "success" : "accent";
  const winLabel = `${formatLabels(players)} ${players.length === 1 ? "wins" : "win"} on court ${court}`;
  const buttonColors = isWinner
    ? { borderColor: theme.tones.success.text }
    : { borderColor: theme.outline, backgroundColor: theme.card };
  const result = (
    <>
      <Icon
        name={isWinner ? "checkmark-circle" : "trophy-outline"}
        color={theme.tones[tone].text}
        size={20}
      />
      <AppText variant="small" tone={tone}>
        {isWinner ? "Won" : "Win"}
      </AppText>
    </>
  );

  return (
    <View
      style={[styles.box, { backgroundColor: theme.tones[isWinner ? "success" : "neutral"].fill }]}
    >
      <TeamLabel
        players={players}
        isFixedPair={isFixedPair}
        showsStatus={showsStatus}
        variant="player"
      />
      {onWinPress ? (
        <Touchable
          isRepeatable
          aria-label={winLabel}
          aria-selected={isWinner}
          onPress={onWinPress}
          style={[styles.result, styles.button, buttonColors, { width }]}
        >
          {result}
        </Touchable>
      ) : (
        isWinner && (
          <View accessible aria-label={winLabel} style={[styles.result, { width }]}>
            {result}
          </View>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: SPACING.sm,
    borderRadius: RADIUS.sm,
  },
  result: { alignSelf: "stretch", alignItems: "center", justifyContent: "center" },
  button: { borderRadius: RADIUS.sm, borderWidth: 1 },
});
