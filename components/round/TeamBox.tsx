import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { PlayerLabels } from "@/components/players/PlayerLabel";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Touchable } from "@/components/ui/Touchable";
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import type { Player } from "@/lib/session/schema";
import { formatLabels } from "@/utils/format";

interface TeamBoxProps {
  players: Player[];
  court: number;
  isWinner: boolean;
  /** Omit for a read-only match, which has no Win button. */
  onWinPress?: () => void;
}

export function TeamBox({ players, court, isWinner, onWinPress }: TeamBoxProps): ReactElement {
  const theme = useTheme();
  const { success, neutral } = theme.tones;
  const tone = isWinner ? "success" : "accent";
  const winLabel = `${formatLabels(players)} ${players.length === 1 ? "wins" : "win"} on court ${court}`;
  const boxColors = isWinner
    ? { backgroundColor: success.fill, borderColor: success.text }
    : { backgroundColor: neutral.fill, borderColor: "transparent" };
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
    <Row isSpread style={[styles.box, boxColors]}>
      <View style={styles.players}>
        <PlayerLabels players={players} variant="title" />
      </View>
      {onWinPress ? (
        <Touchable
          isRepeatable
          aria-label={winLabel}
          aria-selected={isWinner}
          onPress={onWinPress}
          style={[
            styles.result,
            !isWinner && { backgroundColor: theme.card, borderColor: theme.outline },
          ]}
        >
          {result}
        </Touchable>
      ) : (
        isWinner && (
          <View accessible aria-label={winLabel} style={styles.result}>
            {result}
          </View>
        )
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    gap: 0,
    alignItems: "stretch",
    alignContent: "stretch",
    padding: SPACING.xs,
    borderRadius: RADIUS.md,
    borderWidth: 1.5,
  },
  players: {
    flexGrow: 3,
    flexShrink: 1,
    justifyContent: "center",
    padding: SPACING.xs,
    minWidth: 86,
  },
  result: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.sm,
    borderWidth: 1,
    borderColor: "transparent",
  },
});
