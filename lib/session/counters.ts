import meanBy from "lodash/meanBy";

import {
  createPairHistory,
  recordMatchups,
  resetPartnersIfComplete,
} from "@/lib/pairing/pairHistory";
import {
  createPairingPlayer,
  recordAbsence,
  recordParticipation,
} from "@/lib/pairing/participation";
import type { FixedPair, Mode, PairHistory, PairingPlayer, PairMatrix } from "@/lib/pairing/types";

import { convertFixedPairs, convertRoundToLineup, createIndexLookup } from "./lineups";
import { listGeneratedPlayerIds, listRoundPlayerIds } from "./rounds";
import type { Player, Session } from "./schema";

export interface PlayerCounters extends Player, PairingPlayer {
  /** The part of `rested` that was added on a late arrival or a rejoin. */
  restedOffset: number;
  /** The latest round in which the player played or rested; 0 if there is none. */
  lastActiveRound: number;
}

/** The state after the newest round. */
export interface SessionCounters {
  players: PlayerCounters[];
  pairHistory: PairHistory;
  /** For each round, the number of partner resets before it. */
  partnerCycleIndexes: number[];
  /** `partnerCount` just after the newest round, before any reset that follows it. */
  latestCyclePartnerCount: PairMatrix<number>;
}

function createPlayerCounters(player: Player, index: number): PlayerCounters {
  return {
    ...player,
    ...createPairingPlayer(index, player.gender),
    restedOffset: 0,
    lastActiveRound: 0,
  };
}

/** Raises `rested` of each player who missed the previous round to the mean of those who did not. */
function applyRestedOffsets(roster: PlayerCounters[], previousRoundNumber: number): void {
  const arrivals = roster.filter((player) => player.lastActiveRound !== previousRoundNumber);
  for (const arrival of arrivals) {
    // `gender` is null outside Mixed Doubles, so this selects the arrival's rest queue.
    const peers = roster.filter(
      (player) => player.gender === arrival.gender && !arrivals.includes(player),
    );
    const meanRested = peers.length === 0 ? 0 : Math.round(meanBy(peers, "rested"));
    const offset = Math.max(0, meanRested - arrival.rested);
    arrival.rested += offset;
    arrival.restedOffset += offset;
    recordAbsence(arrival);
  }
}

/** Mutates `roster` and `pairHistory` for the arrivals and departures since the newest round. */
export function applyNextRoster(
  mode: Mode,
  roster: PlayerCounters[],
  fixedPairs: FixedPair[],
  pairHistory: PairHistory,
): void {
  applyRestedOffsets(roster, pairHistory.roundCount);
  resetPartnersIfComplete(pairHistory, mode, roster, fixedPairs);
}

/** Replays the rounds in order. No counter is stored, so none needs reversing. */
export function deriveCounters(session: Session): SessionCounters {
  const players = session.players.map(createPlayerCounters);
  const getIndex = createIndexLookup(players);
  const getPlayer = (id: string): PlayerCounters => players[getIndex(id)];
  const pairHistory = createPairHistory(players.length);
  const partnerCycleIndexes: number[] = [];
  let latestCyclePartnerCount = pairHistory.partnerCount;

  for (const round of session.rounds) {
    const lineup = convertRoundToLineup(round, getIndex);
    const fixedPairs = convertFixedPairs(round.fixedPairs, getIndex);
    const roster = listRoundPlayerIds(round).map(getPlayer);
    // A swap must not move the start of a partner cycle, which preceded it.
    const generatedRoster = round.swappedIds
      ? listGeneratedPlayerIds(round).map(getPlayer)
      : roster;
    applyRestedOffsets(roster, pairHistory.roundCount);
    resetPartnersIfComplete(pairHistory, session.mode, generatedRoster, fixedPairs);
    partnerCycleIndexes.push(pairHistory.partnerResetCount);

    for (const player of roster) {
      player.lastActiveRound = round.number;
    }
    recordParticipation(roster, lineup);
    recordMatchups(pairHistory, lineup.matchups);
    // A reset replaces the matrix, so this reference keeps the counts from before it.
    latestCyclePartnerCount = pairHistory.partnerCount;
    resetPartnersIfComplete(pairHistory, session.mode, roster, fixedPairs);
  }
  return { players, pairHistory, partnerCycleIndexes, latestCyclePartnerCount };
}

/** Whether a partner reset happened between round `roundNumber` and the round before it. */
export function isNewPartnerCycle(
  { partnerCycleIndexes }: SessionCounters,
  roundNumber: number,
): boolean {
  return (
    roundNumber > 1 && partnerCycleIndexes[roundNumber - 1] > partnerCycleIndexes[roundNumber - 2]
  );
}
