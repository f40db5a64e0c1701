import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Row } from "@/components/ui/Row";
import { StackedButton } from "@/components/ui/StackedButton";
import { SPACING } from "@/constants/theme";
import type { Session } from "@/lib/session/schema";
import type { RootNavigation } from "@/navigation/routes";

export function SessionLinks({ session }: { session: Session }): ReactElement {
  const { navigate } = useNavigation<RootNavigation>();
  const sessionId = session.id;
  const links = [
    {
      icon: "grid",
      label: "Board",
      disabled: session.rounds.length === 0,
      onPress: () => navigate("Board"),
    },
    { icon: "people", label: "Players", onPress: () => navigate("Players") },
    { icon: "list", label: "Rounds", onPress: () => navigate("RoundHistory", { sessionId }) },
    { icon: "stats-chart", label: "Stats", onPress: () => navigate("Stats", { sessionId }) },
  ] as const;
  return (
    <Row gap="xs" style={styles.links}>
      {links.map((link) => (
        <StackedButton key={link.label} {...link} style={styles.link} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The buttons have no visible edge, so their own height is padding enough.
  links: { marginVertical: -SPACING.xs },
  link: { flexGrow: 1 },
});
