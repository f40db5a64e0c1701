import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { RADIUS, SPACING } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useTheme } from "@/hooks/useTheme";
import { useTimeFormat } from "@/hooks/useTimeFormat";
import { findCurrentRound } from "@/lib/session/rounds";
import type { Round, Session } from "@/lib/session/schema";

const STATUS_STYLES = {
  current: { label: "Current round", icon: "play-circle", tone: "accent" },
  past: { label: "Past round, not in play", icon: "time", tone: "warning" },
  saved: { label: "Past round, read-only", icon: "lock-closed", tone: "warning" },
} as const;

function getRoundStatus(session: Session, round: Round): keyof typeof STATUS_STYLES {
  if (session.status === "completed") {
    return "saved";
  }
  return round === findCurrentRound(session) ? "current" : "past";
}

export function RoundStatusBanner({
  session,
  round,
}: {
  session: Session;
  round: Round;
}): ReactElement {
  const { label, icon, tone } = STATUS_STYLES[getRoundStatus(session, round)];
  const { fill, text } = useTheme().tones[tone];
  const { formatTime } = useTimeFormat();
  const title = `Round ${round.number} of ${session.rounds.length}`;
  useAnnouncement(`${title}. ${label}`);

  return (
    <View style={[styles.banner, { backgroundColor: fill, borderColor: text }]}>
      <Icon name={icon} color={text} size={28} />
      <View style={styles.titles}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText variant="label" tone={tone}>{`${label} · ${formatTime(round.createdAt)}`}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.md,
    borderWidth: 1,
  },
  titles: { flex: 1 },
});
