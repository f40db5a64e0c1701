import { countCourtsInUse, createRestQueues, getPlayersPerMatch } from "@/lib/pairing/courts";
import type { Gender } from "@/lib/pairing/types";

import { filterActivePlayers } from "./players";
import type { Session } from "./schema";

export interface QueueUsage {
  gender: Gender | null;
  activeCount: number;
  playingCount: number;
  /** The number of players that this queue lacks for one more court. */
  missingCount: number;
}

export interface CourtUsage {
  courtsInUse: number;
  emptyCourtCount: number;
  restingCount: number;
  queues: QueueUsage[];
}

/** How the active players will fill the courts in the next round. */
export function getCourtUsage({
  mode,
  courtNumbers,
  players,
}: Pick<Session, "mode" | "courtNumbers" | "players">): CourtUsage {
  const activePlayers = filterActivePlayers(players);
  const courtsInUse = countCourtsInUse(mode, courtNumbers.length, activePlayers);
  return {
    courtsInUse,
    emptyCourtCount: courtNumbers.length - courtsInUse,
    restingCount: activePlayers.length - courtsInUse * getPlayersPerMatch(mode),
    queues: createRestQueues(mode, activePlayers).map((queue) => ({
      gender: queue.gender,
      activeCount: queue.players.length,
      playingCount: courtsInUse * queue.slotsPerCourt,
      missingCount: Math.max(0, (courtsInUse + 1) * queue.slotsPerCourt - queue.players.length),
    })),
  };
}

/** When exactly half rest, the no-consecutive-rest rule splits the queue into two fixed groups. */
export function hasAlternatingGroups({ activeCount, playingCount }: QueueUsage): boolean {
  return playingCount > 0 && activeCount === 2 * playingCount;
}
