import { countPartnerships, type PartnershipCounts } from "@/lib/pairing/pairHistory";

import { isNewPartnerCycle, type SessionCounters } from "./counters";
import { convertFixedPairs, createIndexLookup } from "./lineups";
import { filterPlayersById } from "./players";
import { listRoundPlayerIds } from "./rounds";
import type { Round, Session } from "./schema";

/** A longer cycle is not finished in an evening. 21 players on 5 courts need 21 rounds. */
const MAX_CYCLE_ROUND_COUNT = 21;

export interface PartnershipProgress extends PartnershipCounts {
  /** `started`: the newest round began a new cycle. `completed`: the next round will. */
  cycleEvent: "started" | "completed" | null;
}

/**
 * Progress through the valid teams among the players of the newest round, `round`. Returns `null`
 * when partners cannot vary, or when a cycle takes over `MAX_CYCLE_ROUND_COUNT` rounds.
 */
export function getPartnershipProgress(
  session: Session,
  round: Round,
  counters: SessionCounters,
): PartnershipProgress | null {
  const roster = filterPlayersById(counters.players, listRoundPlayerIds(round));
  const fixedPairs = convertFixedPairs(round.fixedPairs, createIndexLookup(session.players));
  const counts = countPartnerships(
    counters.latestCyclePartnerCount,
    session.mode,
    roster,
    fixedPairs,
  );
  const unpairedFraction = 1 - (2 * fixedPairs.length) / roster.length;
  const teamsPerRound = 2 * round.matches.length * unpairedFraction;
  if (counts.possibleCount <= 1 || counts.possibleCount > MAX_CYCLE_ROUND_COUNT * teamsPerRound) {
    return null;
  }
  if (counts.playedCount === counts.possibleCount) {
    return { ...counts, cycleEvent: "completed" };
  }
  return { ...counts, cycleEvent: isNewPartnerCycle(counters, round.number) ? "started" : null };
}
