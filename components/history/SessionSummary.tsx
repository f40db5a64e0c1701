import dayjs from "dayjs";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { RADIUS, SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { useTimeFormat } from "@/hooks/useTimeFormat";
import type { Session } from "@/lib/session/schema";
import { formatSessionSize, MODE_NAMES } from "@/utils/format";

/** The content of a control that opens a saved session. */
export function SessionSummary({ session }: { session: Session }): ReactElement {
  const { tones } = useTheme();
  const { formatDateTime } = useTimeFormat();
  return (
    <View style={styles.summary}>
      <View style={[styles.date, { backgroundColor: tones.accent.fill }]}>
        <AppText variant="title" tone="accent">
          {dayjs(session.createdAt).format("D")}
        </AppText>
        <AppText variant="small" tone="accent">
          {dayjs(session.createdAt).format("MMM")}
        </AppText>
      </View>
      <View style={styles.details}>
        <AppText variant="label">{MODE_NAMES[session.mode]}</AppText>
        <AppText variant="caption" tone="neutral">
          {formatDateTime(session.createdAt)}
        </AppText>
        <AppText variant="caption" tone="neutral">
          {formatSessionSize(session)}
        </AppText>
      </View>
      <Icon name="chevron-forward" color={tones.neutral.text} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  date: { minWidth: 56, alignItems: "center", padding: SPACING.sm, borderRadius: RADIUS.sm },
  details: { flex: 1, gap: 2, paddingLeft: SPACING.xs },
});
