import * as fc from "fast-check";
import cloneDeep from "lodash/cloneDeep";
import sortBy from "lodash/sortBy";
import sumBy from "lodash/sumBy";
import times from "lodash/times";

import {
  buildFixedPairs,
  buildRequest,
  createMatchupsKey,
  createTeamKey,
  generateLineup,
  generateLineups,
  listTeams,
} from "@/test/pairingRequests";

import { countCourtsInUse } from "./courts";
import { hasAlternativeLineup } from "./generateRound";
import { createNextRequest } from "./lineup";
import { createRandomSource } from "./random";
import { getMatchups } from "./search/layout";
import { createRandomLayout } from "./search/randomLayouts";
import { POINT } from "./search/score";
import { createSearchContext } from "./search/searchContext";
import { createSearchSpace } from "./search/searchSpace";
import { refineLayout } from "./search/tabuSearch";
import { MODES, type FixedPair, type Matchup, type Mode, type PairingRequest } from "./types";

/** A reference implementation of the score in points, independent of the engine's cost table. */
function computeReferenceScore({ pairHistory, fixedPairs }: PairingRequest, matchups: Matchup[]) {
  const { roundCount, partnerCount, opponentCount, lastPartnerRound, lastOpponentRound } =
    pairHistory;
  const isPreviousRound = (roundNumber: number) => roundNumber > 0 && roundNumber === roundCount;
  const scoreSharedCourt = (first: number, second: number) =>
    Number(lastPartnerRound[first][second] + lastOpponentRound[first][second] > 0) / 64;
  const scoreOpponents = (first: number, second: number) =>
    3 * opponentCount[first][second] +
    50 * Number(isPreviousRound(lastOpponentRound[first][second])) +
    scoreSharedCourt(first, second);
  const scoreTeam = ([first, second]: number[]) =>
    second === undefined || fixedPairs.some((pair) => pair.includes(first) && pair.includes(second))
      ? 0
      : 10 * partnerCount[first][second] +
        20 * Number(isPreviousRound(lastPartnerRound[first][second])) +
        1000 * fixedPairs.filter((pair) => pair.includes(first) || pair.includes(second)).length +
        scoreSharedCourt(first, second);
  return sumBy(
    matchups,
    ({ sideA, sideB }) =>
      scoreTeam(sideA) +
      scoreTeam(sideB) +
      sumBy(sideA, (first) => sumBy(sideB, (second) => scoreOpponents(first, second))),
  );
}

function canFillCourt({ mode, players, forcedRestingIndexes }: PairingRequest) {
  const eligiblePlayers = players.filter((player) => !forcedRestingIndexes.includes(player.index));
  return countCourtsInUse(mode, 1, eligiblePlayers) === 1;
}

/** A few rounds, and then departures, new courts, fixed pairs, forced rests and an exclusion. */
function createRequestArbitrary(modes: readonly Mode[]) {
  const indexesArbitrary = fc.uniqueArray(fc.nat(15), { maxLength: 3 });
  return fc
    .record({
      mode: fc.constantFrom(...modes),
      playerCount: fc.oneof(fc.integer({ min: 4, max: 12 }), fc.integer({ min: 13, max: 40 })),
      courtCount: fc.integer({ min: 1, max: 8 }),
      roundCount: fc.nat(6),
      courtNumbers: fc.uniqueArray(fc.integer({ min: 1, max: 20 }), { minLength: 1, maxLength: 8 }),
      leftIndexes: indexesArbitrary,
      restingIndexes: indexesArbitrary,
      pairCount: fc.constantFrom(0, 0, 1, 3, 20),
    })
    .map(
      ({
        roundCount,
        courtNumbers,
        leftIndexes,
        restingIndexes,
        pairCount,
        ...options
      }): PairingRequest => {
        const firstRequest = buildRequest(options);
        const request = generateLineups(firstRequest, roundCount, 1).reduce(
          createNextRequest,
          firstRequest,
        );
        const isActive = (index: number) =>
          index < options.playerCount && !leftIndexes.includes(index);
        return {
          ...request,
          courtNumbers: sortBy(courtNumbers),
          players: request.players.filter((player) => isActive(player.index)),
          forcedRestingIndexes: restingIndexes.filter(isActive),
          fixedPairs: buildFixedPairs(options.mode === "singles" ? 0 : pairCount)
            .filter((pair) => pair.every(isActive))
            .map(([first, second], pairIndex): FixedPair =>
              pairIndex % 2 === 0 ? [second, first] : [first, second],
            ),
        };
      },
    )
    .filter(canFillCourt)
    .chain((request) =>
      fc
        .boolean()
        .map((hasExclusion) =>
          hasExclusion && hasAlternativeLineup(request)
            ? { ...request, excludedMatchups: [generateLineup(request).matchups] }
            : request,
        ),
    );
}

function assertForAllRequests(
  assertRequest: (request: PairingRequest, seed: number) => void,
  modes: readonly Mode[] = MODES,
) {
  fc.assert(fc.property(createRequestArbitrary(modes), fc.integer(), assertRequest), {
    seed: 1,
    numRuns: 80,
  });
}

test("never scores worse than the best allowed of its 200 random layouts", () => {
  assertForAllRequests((request, seed) => {
    const space = createSearchSpace(request);
    const random = createRandomSource(seed);
    const excludedKeys = request.excludedMatchups.map(createMatchupsKey);
    const randomScores = times(200, () => getMatchups(space, createRandomLayout(space, random)))
      .filter((matchups) => !excludedKeys.includes(createMatchupsKey(matchups)))
      .map((matchups) => computeReferenceScore(request, matchups));

    const { matchups } = generateLineup(request, createRandomSource(seed));

    expect(computeReferenceScore(request, matchups)).toBeLessThanOrEqual(Math.min(...randomScores));
  });
});

test("keeps each candidate's incremental score equal to its full score", () => {
  assertForAllRequests((request, seed) => {
    const context = createSearchContext(
      { ...request, excludedMatchups: [] },
      createRandomSource(seed),
    );
    const layout = createRandomLayout(context.space, context.random);

    const candidates = refineLayout(context, layout, {
      runCount: 2,
      stepsPerRun: 30,
      candidateCount: 4,
    });

    expect(candidates.map(({ score }) => score / POINT)).toEqual(
      candidates.map(({ matchups }) => computeReferenceScore(request, matchups)),
    );
  });
});

test("includes each player once", () => {
  assertForAllRequests((request, seed) => {
    const { matchups, restingIndexes } = generateLineup(request, createRandomSource(seed));

    expect(sortBy([...listTeams(matchups).flat(), ...restingIndexes])).toEqual(
      request.players.map((player) => player.index),
    );
  });
});

test("rests each player who has a forced rest", () => {
  assertForAllRequests((request, seed) => {
    const { restingIndexes } = generateLineup(request, createRandomSource(seed));

    expect(restingIndexes).toEqual(expect.arrayContaining(request.forcedRestingIndexes));
  });
});

test("makes a team of each fixed pair whose members both play", () => {
  assertForAllRequests(
    (request, seed) => {
      const { matchups, restingIndexes } = generateLineup(request, createRandomSource(seed));

      const playingPairs = request.fixedPairs.filter(
        (pair) => !pair.some((index) => restingIndexes.includes(index)),
      );
      expect(listTeams(matchups).map(createTeamKey)).toEqual(
        expect.arrayContaining(playingPairs.map(createTeamKey)),
      );
    },
    ["doubles", "mixed"],
  );
});

test("makes every Mixed Doubles team a man and then a woman", () => {
  assertForAllRequests(
    (request, seed) => {
      const teams = listTeams(generateLineup(request, createRandomSource(seed)).matchups);

      const getGender = (index: number) =>
        request.players.find((player) => player.index === index)?.gender;
      expect(teams.map((team) => team.map(getGender))).toEqual(teams.map(() => ["M", "F"]));
    },
    ["mixed"],
  );
});

test("does not mutate the request", () => {
  assertForAllRequests((request, seed) => {
    const expectedRequest = cloneDeep(request);

    generateLineup(request, createRandomSource(seed));

    expect(request).toEqual(expectedRequest);
  });
});
