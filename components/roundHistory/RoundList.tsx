import type { ReactElement } from "react";
import { Platform, SectionList } from "react-native";

import { useContentStyle } from "@/hooks/useContentStyle";
import { findCurrentRound } from "@/lib/session/rounds";
import type { Session } from "@/lib/session/schema";

import { RoundCard } from "./RoundCard";
import { RoundChanges } from "./RoundChanges";
import { RoundHeading } from "./RoundHeading";

/** Five rounds, each of which is a header, an item and a footer. */
const INITIAL_CELL_COUNT = 15;

interface RoundListProps {
  session: Session;
  onRoundPress: (roundNumber: number) => void;
}

export function RoundList({ session, onRoundPress }: RoundListProps): ReactElement {
  const contentStyle = useContentStyle();
  const currentRound = findCurrentRound(session);
  const sections = session.rounds
    .map((round) => ({ key: round.id, round, data: [round] }))
    .reverse();

  return (
    <SectionList
      sections={sections}
      // On Android a pinned header loses a press when the finger moves (react-native issue 57052).
      stickySectionHeadersEnabled={Platform.OS === "ios"}
      initialNumToRender={INITIAL_CELL_COUNT}
      contentContainerStyle={contentStyle}
      ListHeaderComponent={<RoundChanges session={session} roundNumber={session.rounds.length} />}
      renderSectionHeader={({ section: { round } }) => (
        <RoundHeading
          round={round}
          isCurrent={round === currentRound}
          onRoundPress={onRoundPress}
        />
      )}
      renderItem={({ item }) => (
        <RoundCard
          round={item}
          isCurrent={item === currentRound}
          players={session.players}
          onRoundPress={onRoundPress}
        />
      )}
      renderSectionFooter={({ section: { round } }) => (
        <RoundChanges session={session} roundNumber={round.number - 1} />
      )}
    />
  );
}
