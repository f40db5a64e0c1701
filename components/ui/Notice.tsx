import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS, SPACING } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useTheme } from "@/hooks/useTheme";

import { AppText } from "./AppText";
import { Icon } from "./Icon";

const ICONS = { accent: "information-circle", warning: "warning", error: "alert-circle" } as const;

interface NoticeProps {
  tone: keyof typeof ICONS;
  /** `null` renders nothing. */
  message: string | null;
  /** Set when the caller announces `message` to screen readers itself. */
  isSilent?: boolean;
  /** An action shown after the message. */
  children?: ReactNode;
}

export function Notice({
  tone,
  message,
  isSilent = false,
  children,
}: NoticeProps): ReactElement | null {
  const { fill, text } = useTheme().tones[tone];
  useAnnouncement(isSilent ? null : message);
  if (message === null) {
    return null;
  }
  return (
    <View style={[styles.notice, { backgroundColor: fill }]}>
      <Icon name={ICONS[tone]} color={text} size={20} />
      <AppText role="alert" variant="caption" tone={tone} style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.sm,
  },
  message: { flex: 1, paddingVertical: SPACING.xs, fontWeight: "600" },
});
