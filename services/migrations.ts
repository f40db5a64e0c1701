import range from "lodash/range";
import { z } from "zod";

import { MAX_COURT_COUNT, MIN_COURT_COUNT } from "@/constants/limits";
import { sessionSchema, type Session } from "@/lib/session/schema";

/** `schemaVersion` 1 stores the number of courts, which are numbered from 1. */
export const version1SessionSchema = sessionSchema
  .omit({ courtNumbers: true })
  .extend({ courts: z.int().min(MIN_COURT_COUNT).max(MAX_COURT_COUNT) })
  .transform(({ courts, ...session }): Session => ({
    ...session,
    courtNumbers: range(1, courts + 1),
  }));
