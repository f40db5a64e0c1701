import { MAX_PLAYER_COUNT } from "@/constants/limits";
import { createPlayer } from "@/lib/session/players";
import type { Player } from "@/lib/session/schema";

import { createSessionReducer } from "./sessionState";

export const playerReducers = {
  addPlayer: createSessionReducer<Pick<Player, "gender">>((session, { gender }) => {
    const isGenderValid = (session.mode === "mixed") === (gender !== null);
    if (isGenderValid && session.players.length < MAX_PLAYER_COUNT) {
      session.players.push(createPlayer(session.players.length, gender));
    }
  }),
  setPlayerStatus: createSessionReducer<Pick<Player, "id" | "status">>(
    (session, { id, status }) => {
      const player = session.players.find((candidate) => candidate.id === id);
      if (player) {
        player.status = status;
      }
    },
  ),
};
