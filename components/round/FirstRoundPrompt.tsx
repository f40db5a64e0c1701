import type { ReactElement } from "react";

import { PlayerGroup } from "@/components/players/PlayerGroup";
import { EmptyState } from "@/components/ui/EmptyState";
import { Row } from "@/components/ui/Row";
import { filterActivePlayers, hasName } from "@/lib/session/players";
import type { Session } from "@/lib/session/schema";

import { NextRoundNotices } from "./NextRoundNotices";
import { RoundSummary } from "./RoundSummary";

export function FirstRoundPrompt({ session }: { session: Session }): ReactElement {
  const players = filterActivePlayers(session.players);
  const message = players.every(hasName)
    ? "Set any fixed pairs under Players, then generate the first round."
    : "Give each player a number from the list, then generate the first round.";
  return (
    <>
      <Row>
        <RoundSummary session={session} />
      </Row>
      <EmptyState icon="people-outline" title="No rounds yet" message={message} />
      <PlayerGroup title="Players" players={players} />
      <NextRoundNotices session={session} />
    </>
  );
}
