import * as fc from "fast-check";
import countBy from "lodash/countBy";
import groupBy from "lodash/groupBy";
import intersection from "lodash/intersection";
import times from "lodash/times";

import {
  createNextRoundRequest,
  findRegenerateBlocker,
  hasRosterChanged,
} from "@/lib/session/generation";
import { filterActivePlayers, filterPlayersById } from "@/lib/session/players";
import { findRound, listRoundPlayerIds } from "@/lib/session/rounds";
import {
  applyRosterAction,
  assertForAllRounds,
  createSetupArbitrary,
  PROPERTY_OPTIONS,
  rosterActionsArbitrary,
} from "@/test/arbitraries";
import { SessionDriver } from "@/test/SessionDriver";
import { getRestDifference, listMatchKeys } from "@/test/sessionQueries";

describe("in every mode, with random roster changes", () => {
  test("includes each active player once and no player who left", () => {
    assertForAllRounds(({ session, round }) => {
      const activeIds = filterActivePlayers(session.players).map((player) => player.id);

      expect(listRoundPlayerIds(round).sort()).toEqual(activeIds.sort());
    });
  });

  test("uses as many courts as the active players fill", () => {
    assertForAllRounds(({ session, round }) => {
      const activePlayers = filterActivePlayers(session.players);
      const { M: menCount, F: womenCount } = countBy(activePlayers, "gender");
      const capacityByMode = {
        singles: activePlayers.length / 2,
        doubles: activePlayers.length / 4,
        mixed: Math.min(menCount, womenCount) / 2,
      };

      expect(round.matches).toHaveLength(
        Math.min(session.courtNumbers.length, Math.floor(capacityByMode[session.mode])),
      );
    });
  });

  test("has the minimum number of consecutive rests in each rest queue", () => {
    assertForAllRounds(({ session, round }) => {
      const previousRestingIds = findRound(session, round.number - 1)?.restingIds ?? [];

      for (const queue of Object.values(groupBy(filterActivePlayers(session.players), "gender"))) {
        const queueIds = queue.map((player) => player.id);
        const priorityIds = intersection(queueIds, previousRestingIds);
        const playingCount = queueIds.length - intersection(queueIds, round.restingIds).length;
        expect(intersection(priorityIds, round.restingIds)).toHaveLength(
          Math.max(0, priorityIds.length - playingCount),
        );
      }
    });
  });

  test("changes the matches whenever Regenerate is available for the same roster", () => {
    fc.assert(
      fc.property(createSetupArbitrary(), rosterActionsArbitrary, (setup, actions) => {
        const driver = actions.reduce(
          applyRosterAction,
          new SessionDriver(setup).generateRounds(1),
        );
        const { session, lastRound } = driver.generateRounds(1);
        fc.pre(
          !hasRosterChanged(session, lastRound) &&
            findRegenerateBlocker(session, lastRound) === null,
        );

        driver.regenerateRound();

        expect(listMatchKeys(driver.lastRound)).not.toEqual(listMatchKeys(lastRound));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test("gives the same rounds for the same seed", () => {
    fc.assert(
      fc.property(createSetupArbitrary(), rosterActionsArbitrary, (setup, actions) => {
        const [first, second] = times(2, () =>
          actions.reduce(applyRosterAction, new SessionDriver(setup).generateRounds(1)),
        );

        expect(first.session.rounds).toEqual(second.session.rounds);
      }),
      PROPERTY_OPTIONS,
    );
  });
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

describe("in Mixed Doubles, with random roster changes", () => {
  test("makes every team one man and one woman", () => {
    assertForAllRounds(
      ({ session, round }) => {
        for (const teamIds of round.matches.flatMap(({ sideA, sideB }) => [sideA, sideB])) {
          expect(countBy(filterPlayersById(session.players, teamIds), "gender")).toEqual({
            M: 1,
            F: 1,
          });
        }
      },
      ["mixed"],
    );
  });

  test("rests nobody who has rested more than a playing peer of the same gender", () => {
    assertForAllRounds(
      ({ session, round }) => {
        const { players } = createNextRoundRequest({
          ...session,
          rounds: session.rounds.slice(0, -1),
        });
        const peerGroups = groupBy(players, (player) => [player.gender, player.restStreak > 0]);

        for (const peers of Object.values(peerGroups)) {
          const resting = peers.filter(({ index }) =>
            round.restingIds.includes(session.players[index].id),
          );
          const playing = peers.filter((player) => !resting.includes(player));
          expect(Math.max(...resting.map(({ rested }) => rested))).toBeLessThanOrEqual(
            Math.min(...playing.map(({ rested }) => rested)),
          );
        }
      },
      ["mixed"],
    );
  });
});
