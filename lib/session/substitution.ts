// Swaps of two players. In each function, `round` is the newest round of `session`.
import difference from "lodash/difference";
import sortBy from "lodash/sortBy";
import union from "lodash/union";
import without from "lodash/without";

import { comparePriority } from "@/lib/pairing/selection";

import { findFixedPartnerId } from "./fixedPairs";
import { createNextRoundRequest } from "./generation";
import { getParticipation } from "./participation";
import { findPlayerMatch, listGeneratedPlayerIds } from "./rounds";
import { revertNewestRound } from "./roundSettings";
import { omitIfEmpty, type Player, type Round, type Session } from "./schema";

/** Whether `other` can take the court position of `player`. Exchanging partners changes nothing. */
export function canSwapPlayers(round: Round, player: Player, other: Player): boolean {
  const { outcome, partnerIds } = getParticipation(round, player.id);
  return (
    outcome === "unscored" &&
    other.id !== player.id &&
    other.status === "active" &&
    other.gender === player.gender &&
    !partnerIds.includes(other.id) &&
    !findPlayerMatch(round, other.id)?.winner
  );
}

/**
 * The players off court who can replace `player`, in the selection order. A tie goes to a player
 * with no fixed partner, and those who asked to sit out come last.
 */
export function listSubstitutes(session: Session, round: Round, player: Player): Player[] {
  const { players } = createNextRoundRequest(revertNewestRound(session));
  const hasFixedPartner = ({ index }: { index: number }): boolean =>
    findFixedPartnerId(round.fixedPairs, session.players[index].id) !== undefined;
  const substitutes = sortBy(players, hasFixedPartner)
    .sort(comparePriority)
    .map(({ index }) => session.players[index])
    .filter((other) => canSwapPlayers(round, player, other) && !findPlayerMatch(round, other.id));
  return sortBy(substitutes, ({ id }) => round.requestedRestIds?.includes(id));
}

/** The substitute to offer, who is never a player who asked to sit out. */
export function findFairestSubstitute(round: Round, substitutes: Player[]): Player | undefined {
  return substitutes.find(({ id }) => !round.requestedRestIds?.includes(id));
}

/** Requires `canSwapPlayers`. A player who comes off rests, or leaves the round if they have left. */
export function applySwap(round: Round, player: Player, other: Player): Round {
  const replacementIds = { [player.id]: other.id, [other.id]: player.id };
  const replaceId = (id: string): string => replacementIds[id] ?? id;
  const startsResting = player.status === "active" && !findPlayerMatch(round, other.id);
  const swappedIds = union(round.swappedIds, [player.id, other.id]);
  return {
    ...round,
    matches: round.matches.map((match) => ({
      ...match,
      sideA: match.sideA.map(replaceId),
      sideB: match.sideB.map(replaceId),
    })),
    restingIds: [...without(round.restingIds, other.id), ...(startsResting ? [player.id] : [])],
    requestedRestIds: omitIfEmpty(without(round.requestedRestIds, other.id)),
    swappedIds,
    joinedBySwapIds: omitIfEmpty(difference(swappedIds, listGeneratedPlayerIds(round))),
  };
}

/** A swap, with what Undo needs. */
export interface SwapRecord {
  playerId: string;
  otherId: string;
  roundBeforeSwap: Round;
}

/** A swap cannot be undone once a court that it changed has a result. */
export function canRevertSwap(round: Round, { playerId, otherId }: SwapRecord): boolean {
  return [playerId, otherId].every((id) => !findPlayerMatch(round, id)?.winner);
}

/** Keeps the results entered since the swap. */
export function revertSwap(round: Round, { roundBeforeSwap }: SwapRecord): Round {
  return {
    ...roundBeforeSwap,
    matches: roundBeforeSwap.matches.map((match, index) => ({
      ...match,
      winner: round.matches[index].winner,
    })),
  };
}
