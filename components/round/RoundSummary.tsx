import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { RADIUS, SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { getCourtUsage } from "@/lib/session/courtUsage";
import type { Session } from "@/lib/session/schema";
import type { RootNavigation } from "@/navigation/routes";
import { formatCourtsInUse, MODE_NAMES } from "@/utils/format";

/** At the default font size. Below this width, the line wraps to a row of its own. */
const MIN_WIDTH = 170;

/** The mode, courts and resting count. A tap opens the choice of courts. */
export function RoundSummary({ session }: { session: Session }): ReactElement {
  const theme = useTheme();
  const navigation = useNavigation<RootNavigation>();
  const flexBasis = MIN_WIDTH * useWindowDimensions().fontScale;
  const restingCount =
    session.rounds.at(-1)?.restingIds.length ?? getCourtUsage(session).restingCount;
  const courts = formatCourtsInUse(session);
  const details = `${MODE_NAMES[session.mode]} · ${restingCount} resting`;

  return (
    <Touchable
      aria-label={`${courts}, ${details}. Change courts`}
      style={[styles.summary, { flexBasis, borderColor: theme.outline }]}
      onPress={() => navigation.navigate("Courts")}
    >
      <View style={styles.text}>
        <AppText variant="label">{courts}</AppText>
        <AppText variant="small" tone="neutral">
          {details}
        </AppText>
      </View>
      <Icon name="chevron-down" color={theme.tones.accent.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    borderRadius: RADIUS.md,
    borderWidth: 1,
  },
  text: { flex: 1 },
});
