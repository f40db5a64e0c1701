import { z } from "zod";

import {
  MAX_COURT_COUNT,
  MAX_COURT_NUMBER,
  MAX_PLAYER_COUNT,
  MAX_ROUND_COUNT,
  MIN_COURT_COUNT,
} from "@/constants/limits";
import { GENDERS, MODES } from "@/lib/pairing/types";

// Player, round and match ids are unique within their session only, which keeps them short.
// An optional list is omitted when it is empty.

const playerIdsSchema = z.array(z.string());
const playerIdPairSchema = z.tuple([z.string(), z.string()]);
const sideSchema = z.enum(["A", "B"]);

export const personSchema = z.object({
  label: z.string(),
  gender: z.enum(GENDERS).nullable(),
});

const playerSchema = z.object({
  id: z.string(),
  ...personSchema.shape,
  status: z.enum(["active", "left"]),
});

const matchSchema = z.object({
  id: z.string(),
  court: z.number(),
  sideA: playerIdsSchema,
  sideB: playerIdsSchema,
  winner: sideSchema.nullable(),
});

const roundSchema = z.object({
  id: z.string(),
  number: z.number(),
  createdAt: z.iso.datetime(),
  matches: z.array(matchSchema).min(1),
  restingIds: playerIdsSchema,
  /** The resting players who asked to sit out. */
  requestedRestIds: playerIdsSchema.optional(),
  /** The fixed pairs with which the round was generated. */
  fixedPairs: z.array(playerIdPairSchema).optional(),
  /** The players whom a swap moved, including those whom it took out of the round. */
  swappedIds: playerIdsSchema.optional(),
  /** The swapped players who were not in the round when it was generated. */
  joinedBySwapIds: playerIdsSchema.optional(),
  /** Set when the following round is removed, because this one has probably been played. */
  hadLaterRound: z.literal(true).optional(),
});

export const sessionSchema = z.object({
  id: z.string(),
  status: z.enum(["active", "completed"]),
  createdAt: z.iso.datetime(),
  endedAt: z.iso.datetime().nullable(),
  mode: z.enum(MODES),
  /** The courts available for the next round, in ascending order. */
  courtNumbers: z
    .array(z.int().min(1).max(MAX_COURT_NUMBER))
    .min(MIN_COURT_COUNT)
    .max(MAX_COURT_COUNT),
  /** Has no minimum length, because every player can be removed before the first round. */
  players: z.array(playerSchema).max(MAX_PLAYER_COUNT),
  rounds: z.array(roundSchema).max(MAX_ROUND_COUNT),
  /** The active players who sit out the next round. */
  requestedRestIds: playerIdsSchema.optional(),
  /** A pair applies to a round only while both of its players are active. */
  fixedPairs: z.array(playerIdPairSchema).optional(),
});

/** A name outside any session, such as a regular. `gender` is `null` when it is unknown. */
export type Person = z.infer<typeof personSchema>;
export type Player = z.infer<typeof playerSchema>;
export type PlayerIdPair = z.infer<typeof playerIdPairSchema>;
export type Side = z.infer<typeof sideSchema>;
export type Match = z.infer<typeof matchSchema>;
export type Round = z.infer<typeof roundSchema>;
export type Session = z.infer<typeof sessionSchema>;

/** The value to assign to an optional list. */
export function omitIfEmpty<Item>(items: Item[]): Item[] | undefined {
  return items.length === 0 ? undefined : items;
}
