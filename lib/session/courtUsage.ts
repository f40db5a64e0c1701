import {
  countCourtsInUse,
  createRestQueues,
  getPlayersPerMatch,
  type GenderedPlayer,
} from "@/lib/pairing/courts";
import type { Gender, Mode } from "@/lib/pairing/types";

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

export function getCourtUsage(
  mode: Mode,
  courtCount: number,
  activePlayers: GenderedPlayer[],
): CourtUsage {
  const courtsInUse = countCourtsInUse(mode, courtCount, activePlayers);
  return {
    courtsInUse,
    emptyCourtCount: courtCount - courtsInUse,
    restingCount: activePlayers.length - courtsInUse * getPlayersPerMatch(mode),
    queues: createRestQueues(mode, activePlayers).map(({ gender, players, slotsPerCourt }) => ({
      gender,
      activeCount: players.length,
      playingCount: courtsInUse * slotsPerCourt,
      missingCount: Math.max(0, (courtsInUse + 1) * slotsPerCourt - players.length),
    })),
  };
}

/** When exactly half rest, the no-consecutive-rest rule splits the queue into two fixed groups. */
export function hasAlternatingGroups({ activeCount, playingCount }: QueueUsage): boolean {
  return playingCount > 0 && activeCount === 2 * playingCount;
}
