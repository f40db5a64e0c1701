import { z } from "zod";

import {
  MAX_COURT_COUNT,
  MAX_PLAYER_COUNT,
  MAX_ROUND_COUNT,
  MIN_COURT_COUNT,
  MIN_PLAYER_COUNT,
} from "@/constants/limits";
import { GENDERS, MODES } from "@/lib/pairing/types";

// Player, round and match ids are unique within their session only, which keeps them short.

const playerSchema = z.object({
  id: z.string(),
  label: z.string(),
  gender: z.enum(GENDERS).nullable(),
  status: z.enum(["active", "left"]),
});

const sideSchema = z.enum(["A", "B"]);

const matchSchema = z.object({
  id: z.string(),
  court: z.number(),
  sideA: z.array(z.string()),
  sideB: z.array(z.string()),
  winner: sideSchema.nullable(),
});

const roundSchema = z.object({
  id: z.string(),
  number: z.number(),
  createdAt: z.iso.datetime(),
  matches: z.array(matchSchema).min(1),
  restingIds: z.array(z.string()),
});

export const sessionSchema = z.object({
  id: z.string(),
  status: z.enum(["active", "completed"]),
  mode: z.enum(MODES),
  courts: z.int().min(MIN_COURT_COUNT).max(MAX_COURT_COUNT),
  createdAt: z.iso.datetime(),
  endedAt: z.iso.datetime().nullable(),
  players: z.array(playerSchema).min(MIN_PLAYER_COUNT).max(MAX_PLAYER_COUNT),
  rounds: z.array(roundSchema).max(MAX_ROUND_COUNT),
});

export type Player = z.infer<typeof playerSchema>;
export type Side = z.infer<typeof sideSchema>;
export type Match = z.infer<typeof matchSchema>;
export type Round = z.infer<typeof roundSchema>;
export type Session = z.infer<typeof sessionSchema>;
