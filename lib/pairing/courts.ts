import { GENDERS, type Gender, type Mode } from "./types";

interface GenderedPlayer {
  gender: Gender | null;
}

/** Players who compete for the same court slots, and so share the rests. */
export interface RestQueue<Player> {
  /** `null` outside Mixed Doubles, where all players share one queue. */
  gender: Gender | null;
  players: Player[];
  slotsPerCourt: number;
}

export function getTeamSize(mode: Mode): number {
  return mode === "singles" ? 1 : 2;
}

export function getPlayersPerMatch(mode: Mode): number {
  return 2 * getTeamSize(mode);
}

export function createRestQueues<Player extends GenderedPlayer>(
  mode: Mode,
  players: Player[],
): RestQueue<Player>[] {
  if (mode !== "mixed") {
    return [{ gender: null, players, slotsPerCourt: getPlayersPerMatch(mode) }];
  }
  return GENDERS.map((gender) => ({
    gender,
    players: players.filter((player) => player.gender === gender),
    slotsPerCourt: getPlayersPerMatch(mode) / GENDERS.length,
  }));
}

export function countCourtsInUse(
  mode: Mode,
  availableCourtCount: number,
  players: GenderedPlayer[],
): number {
  const fillableCourtCounts = createRestQueues(mode, players).map((queue) =>
    Math.floor(queue.players.length / queue.slotsPerCourt),
  );
  return Math.min(availableCourtCount, ...fillableCourtCounts);
}
