import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { SPACING } from "@/constants/theme";

interface RoundPagerProps {
  roundNumber: number;
  roundCount: number;
  onRoundChange: (roundNumber: number) => void;
  onJumpPress: () => void;
}

export function RoundPager({
  roundNumber,
  roundCount,
  onRoundChange,
  onJumpPress,
}: RoundPagerProps): ReactElement {
  return (
    <View style={styles.pager}>
      <IconButton
        isRepeatable
        icon="chevron-back"
        accessibilityLabel="Previous round"
        disabled={roundNumber === 1}
        onPress={() => onRoundChange(roundNumber - 1)}
      />
      <Button
        variant="secondary"
        icon="grid-outline"
        label="Jump to round"
        style={styles.jumpButton}
        onPress={onJumpPress}
      />
      <IconButton
        isRepeatable
        icon="chevron-forward"
        accessibilityLabel="Next round"
        disabled={roundNumber === roundCount}
        onPress={() => onRoundChange(roundNumber + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: "row", gap: SPACING.sm },
  jumpButton: { flex: 1 },
});
