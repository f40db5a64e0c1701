import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Row";
import { SPACING } from "@/constants/theme";
import type { RootNavigation } from "@/navigation/routes";

export function SessionLinks({ sessionId }: { sessionId: string }): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  return (
    <Row gap="xs">
      <Button
        variant="text"
        icon="people"
        label="Players"
        style={styles.link}
        onPress={() => navigation.navigate("Players", { sessionId })}
      />
      <Button
        variant="text"
        icon="list"
        label="Rounds"
        style={styles.link}
        onPress={() => navigation.navigate("RoundHistory", { sessionId })}
      />
      <Button
        variant="text"
        icon="stats-chart"
        label="Stats"
        style={styles.link}
        onPress={() => navigation.navigate("Stats", { sessionId })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  link: { flexGrow: 1, paddingHorizontal: SPACING.xs },
});
