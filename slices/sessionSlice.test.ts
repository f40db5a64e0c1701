import { resolveSetup } from "@/lib/session/setup";
import { SessionDriver } from "@/test/SessionDriver";

import {
  addPlayer,
  addRound,
  deleteSavedSession,
  discardSession,
  removeRound,
  reopenLastSession,
  replaceRound,
  setPlayerStatus,
  setWinner,
} from "./sessionSlice";
import { endSession, generateNextRound, startSession } from "./sessionThunks";

const SETUP = resolveSetup({ mode: "doubles", courtCount: 1 });

test("adds one round for a repeated request", () => {
  const driver = new SessionDriver();

  driver.reduxStore.dispatch(generateNextRound(1));
  driver.reduxStore.dispatch(generateNextRound(1));

  expect(driver.session.rounds).toHaveLength(1);
});

test("rejects a second active session", () => {
  const { reduxStore, session } = new SessionDriver();

  reduxStore.dispatch(startSession(SETUP));

  expect(reduxStore.getState().session.activeSession).toBe(session);
});

test("does not reopen a saved session while another is active", () => {
  const { reduxStore } = new SessionDriver();
  reduxStore.dispatch(endSession("save"));
  reduxStore.dispatch(startSession(SETUP));
  const expectedState = reduxStore.getState().session;

  reduxStore.dispatch(reopenLastSession());

  expect(reduxStore.getState().session).toBe(expectedState);
});

test("counts players who left toward the 40-player limit", () => {
  const { session } = new SessionDriver({ playerCount: 40 }).markPlayersLeft("p1").addPlayer();

  expect(session.players).toHaveLength(40);
});

test("rejects a Mixed Doubles arrival without a gender", () => {
  expect(new SessionDriver({ mode: "mixed" }).addPlayer(null).session.players).toHaveLength(4);
});

test("keeps a round that has a result", () => {
  const driver = new SessionDriver().generateScoredRounds(1);

  driver.reduxStore.dispatch(removeRound(1));

  expect(driver.session.rounds).toHaveLength(1);
});

test("removes one round for a repeated request", () => {
  const driver = new SessionDriver().generateRounds(2);

  driver.reduxStore.dispatch(removeRound(2));
  driver.reduxStore.dispatch(removeRound(2));

  expect(driver.session.rounds).toHaveLength(1);
});

test("does not delete the active session as a saved one", () => {
  const { reduxStore, session } = new SessionDriver();

  reduxStore.dispatch(deleteSavedSession(session.id));

  expect(reduxStore.getState().session.activeSession).toBe(session);
});

describe("a completed session", () => {
  const { session, lastRound } = new SessionDriver().generateRounds(1);
  const winnerAction = setWinner({ sessionId: session.id, roundNumber: 1, court: 1, winner: "A" });

  function createReduxStoreWithSavedSession() {
    const { reduxStore } = new SessionDriver().generateRounds(1);
    reduxStore.dispatch(endSession("save"));
    return reduxStore;
  }

  test.each([
    winnerAction,
    addPlayer({ gender: null }),
    setPlayerStatus({ id: "p1", status: "left" }),
    addRound({ ...lastRound, number: 2 }),
    replaceRound({ ...lastRound }),
    removeRound(1),
    discardSession(session),
  ])("is unchanged by $type", (action) => {
    const reduxStore = createReduxStoreWithSavedSession();
    const expectedState = reduxStore.getState().session;

    reduxStore.dispatch(action);

    expect(reduxStore.getState().session).toBe(expectedState);
  });

  test("ignores a setWinner with its sessionId while another session is active", () => {
    const reduxStore = createReduxStoreWithSavedSession();
    reduxStore.dispatch(startSession(SETUP));
    reduxStore.dispatch(generateNextRound(1));
    const expectedState = reduxStore.getState();

    reduxStore.dispatch(winnerAction);

    expect(reduxStore.getState()).toBe(expectedState);
  });
});
