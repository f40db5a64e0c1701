import type { ReactElement } from "react";
import { FlatList, StyleSheet } from "react-native";

import { EmptyHistory } from "@/components/history/EmptyHistory";
import { SavedSessionRow } from "@/components/history/SavedSessionRow";
import { AppText } from "@/components/ui/AppText";
import { ListSeparator } from "@/components/ui/ListSeparator";
import { SPACING } from "@/constants/theme";
import { useAppSelector } from "@/hooks/useAppSelector";
import { useContentStyle } from "@/hooks/useContentStyle";
import type { ScreenProps } from "@/navigation/routes";
import { selectSavedSessions } from "@/slices/selectors";

export function HistoryScreen({ navigation }: ScreenProps<"History">): ReactElement {
  const sessions = useAppSelector(selectSavedSessions);
  const contentStyle = useContentStyle();
  if (sessions.length === 0) {
    return <EmptyHistory />;
  }
  return (
    <FlatList
      data={sessions}
      contentContainerStyle={contentStyle}
      ListHeaderComponent={
        <AppText variant="caption" tone="neutral" style={styles.hint}>
          Swipe a session to the left to delete it.
        </AppText>
      }
      ItemSeparatorComponent={ListSeparator}
      renderItem={({ item: session }) => (
        <SavedSessionRow
          session={session}
          onPress={() => navigation.navigate("SavedSession", { sessionId: session.id })}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  hint: { paddingBottom: SPACING.md },
});
