import { isFixedPair } from "./fixedPairs";
import { getSideIds, SIDES } from "./participation";
import { listTeamPlayers } from "./players";
import type { Match, Player, PlayerIdPair, Side } from "./schema";

export interface Team {
  side: Side;
  players: Player[];
  isFixedPair: boolean;
  isWinner: boolean;
}

/** The two teams of `match`, side A first. */
export function listTeams(match: Match, players: Player[], fixedPairs?: PlayerIdPair[]): Team[] {
  return SIDES.map((side) => ({
    side,
    players: listTeamPlayers(players, getSideIds(match, side)),
    isFixedPair: isFixedPair(fixedPairs, getSideIds(match, side)),
    isWinner: match.winner === side,
  }));
}
