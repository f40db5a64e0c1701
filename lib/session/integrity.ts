import { getTeamSize } from "@/lib/pairing/courts";

import { listRoundPlayerIds } from "./rounds";
import type { Round, Session } from "./schema";

function isRoundConsistent(round: Round, teamSize: number, knownIds: Set<string>): boolean {
  const playerIds = listRoundPlayerIds(round);
  return (
    playerIds.every((id) => knownIds.has(id)) &&
    new Set(playerIds).size === playerIds.length &&
    round.matches.every(
      ({ court, sideA, sideB }, index) =>
        court === index + 1 && sideA.length === teamSize && sideB.length === teamSize,
    )
  );
}

/** Checks the constraints between fields, which `sessionSchema` does not express. */
export function isSessionConsistent({ mode, players, rounds }: Session): boolean {
  const knownIds = new Set(players.map((player) => player.id));
  return (
    knownIds.size === players.length &&
    players.every((player) => (player.gender !== null) === (mode === "mixed")) &&
    rounds.every(
      (round, index) =>
        round.number === index + 1 && isRoundConsistent(round, getTeamSize(mode), knownIds),
    )
  );
}
