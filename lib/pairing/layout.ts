import difference from "lodash/difference";
import times from "lodash/times";

import { scoreCourt } from "./score";
import type { SearchSpace } from "./searchSpace";
import type { Lineup, Matchup } from "./types";

/** A lineup as a flat array, in which the search swaps players without allocating. */
export interface Layout {
  /**
   * Player indexes. The court slots come first, court by court, side A before side B. In Mixed
   * Doubles they alternate man, woman. The rest slots follow, and hold the tied players who rest.
   */
  slots: number[];
  courtScores: number[];
  /** The sum of `courtScores`. */
  score: number;
}

export function createLayout(space: SearchSpace, slots: number[]): Layout {
  const layout: Layout = { slots, courtScores: [], score: 0 };
  for (let courtIndex = 0; courtIndex < space.courtCount; courtIndex++) {
    const courtScore = scoreCourt(space.costs, slots, courtIndex);
    layout.courtScores.push(courtScore);
    layout.score += courtScore;
  }
  return layout;
}

function getMatchup({ teamSize }: SearchSpace, slots: number[], courtIndex: number): Matchup {
  const firstSlot = courtIndex * 2 * teamSize;
  return {
    sideA: slots.slice(firstSlot, firstSlot + teamSize),
    sideB: slots.slice(firstSlot + teamSize, firstSlot + 2 * teamSize),
  };
}

export function getMatchups(space: SearchSpace, { slots }: Layout): Matchup[] {
  return times(space.courtCount, (courtIndex) => getMatchup(space, slots, courtIndex));
}

export function getLineup(space: SearchSpace, layout: Layout): Lineup {
  return {
    matchups: getMatchups(space, layout).map((matchup, courtIndex) => ({
      ...matchup,
      court: space.courtNumbers[courtIndex],
    })),
    restingIndexes: difference(space.playerIndexes, layout.slots.slice(0, space.courtSlotCount)),
  };
}

function isSameTeam(first: number[], second: number[]): boolean {
  return first.every((player) => second.includes(player));
}

function isSameMatchup(first: Matchup, second: Matchup): boolean {
  return (
    (isSameTeam(first.sideA, second.sideA) && isSameTeam(first.sideB, second.sideB)) ||
    (isSameTeam(first.sideA, second.sideB) && isSameTeam(first.sideB, second.sideA))
  );
}

/** Whether `slots` holds exactly `matchups`, in any order of courts, sides and teammates. */
export function hasMatchups(space: SearchSpace, slots: number[], matchups: Matchup[]): boolean {
  if (matchups.length !== space.courtCount) {
    return false;
  }
  for (let courtIndex = 0; courtIndex < space.courtCount; courtIndex++) {
    const courtMatchup = getMatchup(space, slots, courtIndex);
    if (!matchups.some((matchup) => isSameMatchup(matchup, courtMatchup))) {
      return false;
    }
  }
  return true;
}

function splitsFixedPair({ fixedPairs, courtSlotCount }: SearchSpace, slots: number[]): boolean {
  return fixedPairs.some((pair) => {
    const [first, second] = pair.map((playerIndex) =>
      slots.lastIndexOf(playerIndex, courtSlotCount - 1),
    );
    return first >= 0 && second >= 0 && Math.floor(first / 2) !== Math.floor(second / 2);
  });
}

export function isAllowedLayout(space: SearchSpace, slots: number[]): boolean {
  return (
    !splitsFixedPair(space, slots) &&
    !space.excludedMatchups.some((matchups) => hasMatchups(space, slots, matchups))
  );
}
