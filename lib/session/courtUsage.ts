import { countCourtsInUse, createRestQueues, getPlayersPerMatch } from "@/lib/pairing/courts";
import type { Gender } from "@/lib/pairing/types";

import { filterActivePlayers } from "./players";
import type { Session } from "./schema";

export interface QueueUsage {
  gender: Gender | null;
  /** The active players who do not sit out. */
  availableCount: number;
  playingCount: number;
  /** The number of players that this queue lacks for one more court. */
  missingCount: number;
}

export interface CourtUsage {
  usedCourtCount: number;
  emptyCourtNumbers: number[];
  playingCount: number;
  /** Includes the players who sit out. */
  restingCount: number;
  requestedRestCount: number;
  queues: QueueUsage[];
}

/** How the active players will fill the courts in the next round. */
export function getCourtUsage({
  mode,
  courtNumbers,
  players,
  requestedRestIds = [],
}: Pick<Session, "mode" | "courtNumbers" | "players" | "requestedRestIds">): CourtUsage {
  const activePlayers = filterActivePlayers(players);
  const availablePlayers = activePlayers.filter(({ id }) => !requestedRestIds.includes(id));
  const usedCourtCount = countCourtsInUse(mode, courtNumbers.length, availablePlayers);
  const playingCount = usedCourtCount * getPlayersPerMatch(mode);
  return {
    usedCourtCount,
    emptyCourtNumbers: courtNumbers.slice(usedCourtCount),
    playingCount,
    restingCount: activePlayers.length - playingCount,
    requestedRestCount: requestedRestIds.length,
    queues: createRestQueues(mode, availablePlayers).map((queue) => ({
      gender: queue.gender,
      availableCount: queue.players.length,
      playingCount: usedCourtCount * queue.slotsPerCourt,
      missingCount: Math.max(0, (usedCourtCount + 1) * queue.slotsPerCourt - queue.players.length),
    })),
  };
}

/** The courts that the next round would use if nobody sat out, and does not use. */
export function listCourtsClosedByRequests(session: Session): number[] {
  return session.courtNumbers.slice(
    getCourtUsage(session).usedCourtCount,
    getCourtUsage({ ...session, requestedRestIds: [] }).usedCourtCount,
  );
}

/** When exactly half rest, the no-consecutive-rest rule splits the queue into two fixed groups. */
export function hasAlternatingGroups({ availableCount, playingCount }: QueueUsage): boolean {
  return playingCount > 0 && availableCount === 2 * playingCount;
}
