import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import clamp from "lodash/clamp";

import { MAX_PLAYER_COUNT } from "@/constants/limits";
import type { Gender } from "@/lib/pairing/types";
import type { Person } from "@/lib/session/schema";
import { countWomen, resolveSetup, type SetupInput } from "@/lib/session/setup";

import { removeRegular, updateRegular } from "./sessionSlice";

export const DEFAULT_SETUP_INPUT: SetupInput = { mode: "doubles", courtCount: 2 };

/** The entries of Setup, which its names screen shares. Not persisted. */
export const setupSlice = createSlice({
  name: "setup",
  initialState: DEFAULT_SETUP_INPUT,
  reducers: {
    resetSetup: (_input, { payload }: PayloadAction<SetupInput>) => payload,
    setMode(input, { payload: mode }: PayloadAction<SetupInput["mode"]>) {
      input.mode = mode;
    },
    setCourtCount(input, { payload: courtCount }: PayloadAction<number>) {
      input.courtCount = courtCount;
    },
    /** Adds to the smaller gender, or removes from the larger. */
    setPlayerCount(input, { payload: playerCount }: PayloadAction<number>) {
      const previous = resolveSetup(input);
      const change = playerCount - previous.playerCount;
      input.playerCount = playerCount;
      input.menCount = clamp(
        Math.ceil(playerCount / 2),
        previous.menCount + Math.min(0, change),
        previous.menCount + Math.max(0, change),
      );
    },
    /** Keeps the count of the other gender. */
    setGenderCount(input, { payload }: PayloadAction<{ gender: Gender; count: number }>) {
      const previous = resolveSetup(input);
      const previousCount = payload.gender === "M" ? previous.menCount : countWomen(previous);
      input.playerCount = previous.playerCount + payload.count - previousCount;
      input.menCount = payload.gender === "M" ? payload.count : previous.menCount;
    },
    setNamedPlayers(input, { payload: namedPlayers }: PayloadAction<Person[]>) {
      replaceNamedPlayers(input, namedPlayers);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(updateRegular, (input, { payload: { label, regular } }) => {
        input.namedPlayers = input.namedPlayers?.map((person) =>
          person.label === label ? regular : person,
        );
        input.fixedPairLabels = input.fixedPairLabels?.map((pair) =>
          pair.map((member) => (member === label ? regular.label : member)),
        );
      })
      .addCase(removeRegular, (input, { payload: label }) => {
        if (input.namedPlayers?.some((person) => person.label === label)) {
          replaceNamedPlayers(
            input,
            input.namedPlayers.filter((person) => person.label !== label),
          );
        }
      }),
});

/** The player count follows the names, and keeps the unnamed players added beyond them. */
function replaceNamedPlayers(input: SetupInput, namedPlayers: Person[]): void {
  const previous = resolveSetup(input);
  const hasNamesBeforeAndAfter = previous.namedPlayers.length > 0 && namedPlayers.length > 0;
  const playerCount = previous.playerCount + namedPlayers.length - previous.namedPlayers.length;
  input.playerCount = hasNamesBeforeAndAfter ? Math.min(playerCount, MAX_PLAYER_COUNT) : undefined;
  input.menCount = undefined;
  input.namedPlayers = namedPlayers;
}

export const {
  resetSetup,
  setMode,
  setCourtCount,
  setPlayerCount,
  setGenderCount,
  setNamedPlayers,
} = setupSlice.actions;
