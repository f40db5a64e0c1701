import { createRestQueues } from "@/lib/pairing/courts";
import type { Gender } from "@/lib/pairing/types";

import { filterPlayersById } from "./players";
import { findRound, listRoundPlayerIds } from "./rounds";
import type { Player, Round, Session } from "./schema";

/** The players of one rest queue who rest twice in a row, and the counts that caused it. */
export interface ConsecutiveRest {
  gender: Gender | null;
  players: Player[];
  previouslyRestingCount: number;
  playingCount: number;
}

export function listConsecutiveRests(session: Session, round: Round): ConsecutiveRest[] {
  const previousRestingIds = findRound(session, round.number - 1)?.restingIds ?? [];
  const roster = filterPlayersById(session.players, listRoundPlayerIds(round));
  return createRestQueues(session.mode, filterPlayersById(roster, previousRestingIds))
    .map(({ gender, players, slotsPerCourt }) => ({
      gender,
      players: filterPlayersById(players, round.restingIds),
      previouslyRestingCount: players.length,
      playingCount: round.matches.length * slotsPerCourt,
    }))
    .filter(({ players }) => players.length > 0);
}
