import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { COLUMN_STYLE, SPACING } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/useAnnouncement";

import { EmptyState } from "./EmptyState";

interface ErrorLayoutProps {
  title: string;
  message: string;
  /** The recovery actions. */
  children: ReactNode;
}

/** A full-screen error, shown outside the navigator. */
export function ErrorLayout({ title, message, children }: ErrorLayoutProps): ReactElement {
  useAnnouncement(title);
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={[COLUMN_STYLE, styles.content]}>
        <EmptyState icon="alert-circle-outline" tone="error" title={title} message={message} />
        {children}
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, justifyContent: "center", gap: SPACING.md, paddingVertical: SPACING.lg },
});
