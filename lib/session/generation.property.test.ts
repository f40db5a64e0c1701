// Random sessions mix every change that the organiser can make with restarts.
import * as fc from "fast-check";
import countBy from "lodash/countBy";
import difference from "lodash/difference";
import groupBy from "lodash/groupBy";
import intersection from "lodash/intersection";
import times from "lodash/times";

import {
  assertForAllRounds,
  assertForAllTransitions,
  collectTransitions,
  createSetupArbitrary,
  PROPERTY_OPTIONS,
  stepsArbitrary,
  type GeneratedRound,
} from "@/test/arbitraries";
import { SessionDriver } from "@/test/SessionDriver";
import { getRestDifference, listMatchKeys, listTeamKeys } from "@/test/sessionQueries";

import { listConsecutiveRests } from "./consecutiveRests";
import { deriveCounters } from "./counters";
import { filterPairsWithin } from "./fixedPairs";
import { createNextRoundRequest } from "./generation";
import { findInconsistentPath } from "./integrity";
import { filterActivePlayers, filterPlayersById } from "./players";
import { findRound, listMatchPlayerIds, listRoundPlayerIds } from "./rounds";
import { haveSettingsChanged, revertNewestRound } from "./roundSettings";
import type { Round, Session } from "./schema";

function listAvailablePlayers(session: Session, round: Round) {
  return filterActivePlayers(session.players).filter(
    ({ id }) => !round.requestedRestIds?.includes(id),
  );
}

/** Omits a round for which Regenerate kept a resting player whom the organiser chose in a swap. */
function assertForEngineSelections(assertRound: (generated: GeneratedRound) => void) {
  assertForAllRounds((generated) => generated.round.swappedIds ?? assertRound(generated));
}

describe("a generated round", () => {
  test("includes each active player once and no player who left", () => {
    assertForAllRounds(({ session, round }) => {
      const activeIds = filterActivePlayers(session.players).map((player) => player.id);

      expect(listRoundPlayerIds(round).sort()).toEqual(activeIds.sort());
    });
  });

  test("uses as many of the available courts as the players fill", () => {
    assertForAllRounds(({ session, round }) => {
      const players = listAvailablePlayers(session, round);
      const { M: menCount, F: womenCount } = countBy(players, "gender");
      const capacityByMode = {
        singles: players.length / 2,
        doubles: players.length / 4,
        mixed: Math.min(menCount, womenCount) / 2,
      };

      expect(round.matches.map((match) => match.court)).toEqual(
        session.courtNumbers.slice(0, Math.floor(capacityByMode[session.mode])),
      );
    });
  });

  test("rests every player with a pending request", () => {
    assertForAllRounds(({ previousSession, round }) => {
      expect(round.restingIds).toEqual(
        expect.arrayContaining(previousSession.requestedRestIds ?? []),
      );
    });
  });

  test("leaves no request pending", () => {
    assertForAllRounds(({ session }) => {
      expect(session.requestedRestIds).toBeUndefined();
    });
  });

  test("has the minimum number of consecutive rests among the other players of each queue", () => {
    assertForEngineSelections(({ session, round }) => {
      const previousRestingIds = findRound(session, round.number - 1)?.restingIds ?? [];

      for (const queue of Object.values(groupBy(listAvailablePlayers(session, round), "gender"))) {
        const queueIds = queue.map((player) => player.id);
        const priorityIds = intersection(queueIds, previousRestingIds);
        const playingCount = difference(queueIds, round.restingIds).length;
        expect(intersection(priorityIds, round.restingIds)).toHaveLength(
          Math.max(0, priorityIds.length - playingCount),
        );
      }
    });
  });

  test("rests nobody who has rested more than a playing peer", () => {
    assertForEngineSelections(({ session, round }) => {
      const { players, forcedRestingIndexes } = createNextRoundRequest(revertNewestRound(session));
      const peerGroups = groupBy(
        players.filter(({ index }) => !forcedRestingIndexes.includes(index)),
        (player) => [player.gender, player.restStreak > 0],
      );

      for (const peers of Object.values(peerGroups)) {
        const resting = peers.filter(({ index }) =>
          round.restingIds.includes(session.players[index].id),
        );
        expect(Math.max(...resting.map(({ rested }) => rested))).toBeLessThanOrEqual(
          Math.min(...difference(peers, resting).map(({ rested }) => rested)),
        );
      }
    });
  });

  test("never splits a fixed pair whose players both play", () => {
    assertForAllRounds(
      ({ session, round }) => {
        const playingPairs = filterPairsWithin(
          session.fixedPairs,
          round.matches.flatMap(listMatchPlayerIds),
        );

        expect(listTeamKeys(round)).toEqual(
          expect.arrayContaining(playingPairs.map((pair) => [...pair].sort().join("+"))),
        );
      },
      ["doubles", "mixed"],
    );
  });

  test("has other matches after Regenerate with unchanged settings", () => {
    assertForAllRounds(({ type, previousSession, round }) => {
      const previousRound = previousSession.rounds.at(-1)!;
      if (type === "regenerate" && !haveSettingsChanged(previousSession, previousRound)) {
        expect(listMatchKeys(round)).not.toEqual(listMatchKeys(previousRound));
      }
    });
  });
});

describe("any change", () => {
  test("keeps the session consistent", () => {
    assertForAllTransitions(({ session }) => {
      expect(findInconsistentPath(session)).toBeNull();
    });
  });

  test("keeps every Mixed Doubles team one man and one woman", () => {
    assertForAllTransitions(
      ({ session }) => {
        const teams =
          session.rounds.at(-1)?.matches.flatMap(({ sideA, sideB }) => [sideA, sideB]) ?? [];

        for (const teamIds of teams) {
          expect(countBy(filterPlayersById(session.players, teamIds), "gender")).toEqual({
            M: 1,
            F: 1,
          });
        }
      },
      ["mixed"],
    );
  });

  test("keeps every earlier round", () => {
    assertForAllTransitions(({ previousSession, session }) => {
      const expectedRounds = previousSession.rounds.slice(0, -1);

      expect(session.rounds.slice(0, expectedRounds.length)).toMatchObject(expectedRounds);
    });
  });

  test("keeps every match that has a result", () => {
    const listScoredMatches = ({ rounds }: Session) =>
      rounds.flatMap((round) => round.matches).filter((match) => match.winner !== null);

    assertForAllTransitions(({ previousSession, session }) => {
      expect(listScoredMatches(session)).toEqual(
        expect.arrayContaining(listScoredMatches(previousSession)),
      );
    });
  });

  test("keeps the partner cycle of every round that it does not replace or remove", () => {
    assertForAllTransitions(
      ({ type, previousSession, session }) => {
        const endIndex = type === "regenerate" || type === "removeRound" ? -1 : undefined;
        const expectedIndexes = deriveCounters(previousSession).partnerCycleIndexes.slice(
          0,
          endIndex,
        );

        expect(
          deriveCounters(session).partnerCycleIndexes.slice(0, expectedIndexes.length),
        ).toEqual(expectedIndexes);
      },
      ["doubles", "mixed"],
    );
  });

  test("reports a rest as forced only when more players rested than can play", () => {
    assertForAllTransitions(({ session }) => {
      const forcedRests = session.rounds
        .slice(-1)
        .flatMap((round) => listConsecutiveRests(session, round))
        .filter((rests) => rests.forcedPlayers.length > 0);

      for (const { previouslyRestingCount, playingCount } of forcedRests) {
        expect(previouslyRestingCount).toBeGreaterThan(playingCount);
      }
    });
  });
});

test("gives the same rounds for the same seed", () => {
  fc.assert(
    fc.property(createSetupArbitrary(), stepsArbitrary, (setup, steps) => {
      const [first, second] = times(2, () => collectTransitions(setup, steps).at(-1)!.session);

      expect(first.rounds).toEqual(second.rounds);
    }),
    PROPERTY_OPTIONS,
  );
});

test("keeps rest counts within 1 after every round with a fixed roster", () => {
  fc.assert(
    fc.property(createSetupArbitrary(), (setup) => {
      const driver = new SessionDriver(setup);

      const restDifferences = times(12, () => getRestDifference(driver.generateRounds(1).session));

      expect(Math.max(...restDifferences)).toBeLessThanOrEqual(1);
    }),
    PROPERTY_OPTIONS,
  );
});
