import compact from "lodash/compact";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SavedSessionActions } from "@/components/history/SavedSessionActions";
import { SessionSummary } from "@/components/history/SessionSummary";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { IconBox } from "@/components/ui/IconBox";
import { Touchable } from "@/components/ui/Touchable";
import { SPACING } from "@/constants/theme";
import { useTimeFormat } from "@/hooks/useTimeFormat";
import type { Session } from "@/lib/session/schema";
import type { PlayerStats } from "@/lib/session/stats";
import { selectStats } from "@/slices/selectors";
import { formatCount, formatList, formatName } from "@/utils/format";

const MAX_LISTED_LEADER_COUNT = 4;

function formatLeaders(players: PlayerStats[]): string | null {
  const leaders = players.filter((player) => player.rank === 1);
  if (leaders.length === 0) {
    return null;
  }
  const names = leaders.slice(0, MAX_LISTED_LEADER_COUNT).map(formatName);
  const otherCount = leaders.length - names.length;
  const subject = formatList(otherCount > 0 ? [...names, formatCount(otherCount, "other")] : names);
  return `${subject} led with ${formatCount(leaders[0].wins, "win")}`;
}

export function LastSessionCard({
  session,
  onPress,
}: {
  session: Session;
  onPress: () => void;
}): ReactElement {
  const dateTime = useTimeFormat().formatDateTime(session.createdAt);
  const leaders = formatLeaders(selectStats(session).players);
  return (
    <Card>
      <Touchable
        aria-label={compact(["Last session", dateTime, leaders]).join(", ")}
        style={styles.content}
        onPress={onPress}
      >
        <SessionSummary session={session} />
        {leaders && (
          <View style={styles.leaders}>
            <IconBox icon="trophy" size={32} tone="success" />
            <AppText variant="label">{leaders}</AppText>
          </View>
        )}
      </Touchable>
      <SavedSessionActions session={session} />
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
  leaders: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
});
