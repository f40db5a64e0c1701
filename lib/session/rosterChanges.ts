import difference from "lodash/difference";
import partition from "lodash/partition";

import type { SessionCounters } from "./counters";
import { filterPlayersById } from "./players";
import { findRound, listRoundPlayerIds } from "./rounds";
import type { Player, Round, Session } from "./schema";

export interface RosterChanges {
  joined: Player[];
  rejoined: Player[];
  left: Player[];
}

/** Compares the players of `round` with those of the round before. Round 1 has no changes. */
export function getRosterChanges(
  session: Session,
  counters: SessionCounters,
  round: Round,
): RosterChanges {
  const playerIds = listRoundPlayerIds(round);
  const previousIds = listRoundPlayerIds(findRound(session, round.number - 1) ?? round);
  const arrivals = filterPlayersById(counters.players, difference(playerIds, previousIds));
  const [joined, rejoined] = partition(arrivals, (player) => player.joinedRound === round.number);
  return {
    joined,
    rejoined,
    left: filterPlayersById(session.players, difference(previousIds, playerIds)),
  };
}
