import { countPartnerships, type PartnershipCounts } from "@/lib/pairing/pairHistory";
import type { Mode } from "@/lib/pairing/types";

import { isNewPartnerCycle, type SessionCounters } from "./counters";
import { filterActivePlayers } from "./players";

export interface PartnershipProgress extends PartnershipCounts {
  /** `started`: the newest round began a new cycle. `completed`: the next round will. */
  cycleEvent: "started" | "completed" | null;
}

/** Progress through the valid teams among the active players, including the newest round. */
export function getPartnershipProgress(mode: Mode, counters: SessionCounters): PartnershipProgress {
  const { pairHistory, partnerCycleIndexes, latestCyclePartnerCount } = counters;
  const counts = countPartnerships(
    latestCyclePartnerCount,
    mode,
    filterActivePlayers(counters.players),
    [],
  );
  if (pairHistory.partnerResetCount > (partnerCycleIndexes.at(-1) ?? 0)) {
    return { ...counts, cycleEvent: "completed" };
  }
  return {
    ...counts,
    cycleEvent: isNewPartnerCycle(counters, pairHistory.roundCount) ? "started" : null,
  };
}
