import without from "lodash/without";

import { MAX_PLAYER_COUNT } from "@/constants/limits";
import type { Gender } from "@/lib/pairing/types";
import { canBeFixedPair } from "@/lib/session/fixedPairs";
import {
  createPlayer,
  findLabelError,
  findPlayer,
  getNextPlayerNumber,
  hasName,
  isInAnyRound,
} from "@/lib/session/players";
import { mergeRegulars } from "@/lib/session/regulars";
import { omitIfEmpty, type Player, type Session } from "@/lib/session/schema";

import { createSessionReducer, type SessionState } from "./sessionState";

export function addNamesToRegulars(state: SessionState, players: Player[]): void {
  const namedPlayers = players.filter(hasName);
  if (namedPlayers.length > 0) {
    state.regulars = mergeRegulars(state.regulars, namedPlayers);
  }
}

function removeRestRequest(session: Session, playerId: string): void {
  session.requestedRestIds = omitIfEmpty(without(session.requestedRestIds, playerId));
}

function removeFixedPair(session: Session, playerId: string): void {
  const { fixedPairs = [] } = session;
  session.fixedPairs = omitIfEmpty(fixedPairs.filter((pair) => !pair.includes(playerId)));
}

export const playerReducers = {
  /** Without `label`, the player gets the next automatic one. */
  addPlayer: createSessionReducer<{ gender: Gender | null; label?: string }>(
    (session, { gender, label }, state) => {
      const { mode, players } = session;
      const player = createPlayer(
        getNextPlayerNumber(players),
        mode === "mixed" ? gender : null,
        label,
      );
      const isValid = (mode !== "mixed" || gender !== null) && !findLabelError(players, player);
      if (isValid && players.length < MAX_PLAYER_COUNT) {
        players.push(player);
        addNamesToRegulars(state, [player]);
      }
    },
  ),
  removePlayer: createSessionReducer<string>((session, id) => {
    if (!isInAnyRound(session, id)) {
      session.players = session.players.filter((player) => player.id !== id);
      removeRestRequest(session, id);
      removeFixedPair(session, id);
    }
  }),
  renamePlayer: createSessionReducer<Pick<Player, "id" | "label">>(
    (session, { id, label }, state) => {
      const player = findPlayer(session.players, id);
      if (player && !findLabelError(session.players, { ...player, label })) {
        player.label = label;
        addNamesToRegulars(state, [player]);
      }
    },
  ),
  setPlayerGender: createSessionReducer<{ id: string; gender: Gender }>(
    (session, { id, gender }, state) => {
      const player = findPlayer(session.players, id);
      if (player?.gender && player.gender !== gender && !isInAnyRound(session, id)) {
        player.gender = gender;
        removeFixedPair(session, id);
        addNamesToRegulars(state, [player]);
      }
    },
  ),
  setPlayerStatus: createSessionReducer<Pick<Player, "id" | "status">>(
    (session, { id, status }) => {
      const player = findPlayer(session.players, id);
      if (player && player.status !== status) {
        player.status = status;
        removeRestRequest(session, id);
      }
    },
  ),
  requestRest: createSessionReducer<string>((session, id) => {
    if (findPlayer(session.players, id)?.status === "active") {
      session.requestedRestIds = [...without(session.requestedRestIds, id), id];
    }
  }),
  cancelRestRequest: createSessionReducer(removeRestRequest),
  /** Ends any other pair of either player. */
  setFixedPair: createSessionReducer<[string, string]>((session, ids) => {
    const [first, second] = ids.map((id) => findPlayer(session.players, id));
    if (first && second && canBeFixedPair(session.mode, first, second)) {
      ids.forEach((id) => removeFixedPair(session, id));
      session.fixedPairs = [...(session.fixedPairs ?? []), ids];
    }
  }),
  clearFixedPair: createSessionReducer(removeFixedPair),
};
