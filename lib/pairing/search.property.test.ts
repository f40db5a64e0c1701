import sum from "lodash/sum";
import sumBy from "lodash/sumBy";

import { createNextRoundRequest } from "@/lib/session/generation";
import { assertForAllRounds } from "@/test/arbitraries";

import { createCandidates } from "./candidates";
import { generateRound } from "./generateRound";
import { getMatchups } from "./layout";
import { createRandomSource } from "./random";
import { createSearchSpace } from "./searchSpace";
import type { Matchup, PairHistory } from "./types";

/** A reference implementation of the score, independent of the engine's cost table. */
function computeReferenceScore(history: PairHistory, matchups: Matchup[]) {
  const scoreTeam = ([first, second]: number[]) => 10 * (history.partnerCount[first][second] ?? 0);
  const scoreOpponents = (first: number, second: number) =>
    3 * history.opponentCount[first][second] +
    50 * Number(history.lastOpponentRound[first][second] === history.roundCount);
  return sumBy(
    matchups,
    ({ sideA, sideB }) =>
      scoreTeam(sideA) +
      scoreTeam(sideB) +
      sum(sideA.flatMap((first) => sideB.map((second) => scoreOpponents(first, second)))),
  );
}

test("never scores worse than the best of its 200 candidates", () => {
  assertForAllRounds(({ session, round }) => {
    const request = createNextRoundRequest(session);
    const space = createSearchSpace(request);
    const candidateScores = createCandidates(space, createRandomSource(round.number)).map(
      (layout) => computeReferenceScore(request.pairHistory, getMatchups(space, layout)),
    );

    const { matchups } = generateRound(request, createRandomSource(round.number))!;

    expect(candidateScores).toHaveLength(200);
    expect(computeReferenceScore(request.pairHistory, matchups)).toBeLessThanOrEqual(
      Math.min(...candidateScores),
    );
  });
});
