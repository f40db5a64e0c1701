import type { UnknownAction } from "@reduxjs/toolkit";

import type { Gender } from "@/lib/pairing/types";
import type { Round, Session, Side } from "@/lib/session/schema";
import { resolveSetup, type SessionSetup } from "@/lib/session/setup";
import { createReduxStore, type AppThunk, type ReduxStore } from "@/slices/reduxStore";
import { addPlayer, setPlayerStatus, setWinner } from "@/slices/sessionSlice";
import { generateNextRound, regenerateRound, startSession } from "@/slices/sessionThunks";

import { ROUND_DURATION_MS, type ManualClock } from "./ManualClock";
import { createSeededDependencies, getActiveSession } from "./seededReduxStore";

export interface SessionOptions extends Partial<SessionSetup> {
  seed?: number;
  startTime?: Date;
}

/** Defaults to Doubles on one court. */
export function createSetup({
  mode = "doubles",
  courtCount = 1,
  ...options
}: SessionOptions): SessionSetup {
  return resolveSetup({ ...options, mode, courtCount });
}

/** Runs a session through the Redux actions, with rounds from the pairing engine. */
export class SessionDriver {
  readonly reduxStore: ReduxStore;
  private readonly clock: ManualClock;

  constructor(options: SessionOptions = {}) {
    const dependencies = createSeededDependencies(options.seed, options.startTime);
    this.clock = dependencies.clock;
    this.reduxStore = createReduxStore(dependencies);
    this.reduxStore.dispatch(startSession(createSetup(options)));
  }

  get session(): Session {
    return getActiveSession(this.reduxStore);
  }

  get lastRound(): Round {
    return this.session.rounds[this.session.rounds.length - 1];
  }

  dispatchActions(...actions: (UnknownAction | AppThunk)[]): this {
    actions.forEach((action) => this.reduxStore.dispatch(action));
    return this;
  }

  generateRounds(roundCount: number): this {
    for (let index = 0; index < roundCount; index++) {
      this.clock.advanceTime(ROUND_DURATION_MS);
      this.reduxStore.dispatch(generateNextRound(this.session.rounds.length + 1));
    }
    return this;
  }

  /** Side A wins on odd courts, and side B on even courts. */
  generateScoredRounds(roundCount: number): this {
    for (let index = 0; index < roundCount; index++) {
      for (const { court } of this.generateRounds(1).lastRound.matches) {
        this.setWinner(court, court % 2 === 1 ? "A" : "B");
      }
    }
    return this;
  }

  regenerateRound(): this {
    this.reduxStore.dispatch(regenerateRound());
    return this;
  }

  setWinner(court: number, winner: Side | null): this {
    const roundNumber = this.lastRound.number;
    this.reduxStore.dispatch(setWinner({ sessionId: this.session.id, roundNumber, court, winner }));
    return this;
  }

  addPlayer(gender: Gender | null = null): this {
    this.reduxStore.dispatch(addPlayer({ gender }));
    return this;
  }

  markPlayersLeft(...ids: string[]): this {
    ids.forEach((id) => this.reduxStore.dispatch(setPlayerStatus({ id, status: "left" })));
    return this;
  }

  rejoinPlayer(id: string): this {
    this.reduxStore.dispatch(setPlayerStatus({ id, status: "active" }));
    return this;
  }
}
