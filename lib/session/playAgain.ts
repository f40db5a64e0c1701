import partition from "lodash/partition";
import sortBy from "lodash/sortBy";

import { hasName } from "./players";
import { resolveRegular } from "./regulars";
import type { Person, Session } from "./schema";
import { countByGender, createSessionFields, resolveSetup, type SessionSetup } from "./setup";

/** The setup with the mode, courts, players (including those who left) and pairs of `session`. */
export function createPlayAgainSetup(session: Session, regulars: Person[]): SessionSetup {
  const { mode, courtNumbers, players, fixedPairs = [] } = session;
  const [namedPlayers, unnamedPlayers] = partition(players, hasName);
  const setup = resolveSetup({
    mode,
    courtCount: courtNumbers.length,
    preferredCourtNumbers: courtNumbers,
    playerCount: players.length,
    menCount: mode === "mixed" ? countByGender(players, "M") : undefined,
    namedPlayers: namedPlayers.map(({ label, gender }) => {
      // The regular's gender takes precedence, because it may have been corrected since.
      const regular = resolveRegular(regulars, { label, gender: null });
      return { ...regular, gender: regular.gender ?? gender };
    }),
  });

  // Unnamed players are numbered again, so a pair is mapped by index in the new player order.
  const oldPlayers = [...namedPlayers, ...sortBy(unnamedPlayers, ({ gender }) => gender === "F")];
  const newPlayers = createSessionFields(setup).players;
  const getNewLabel = (id: string): string =>
    newPlayers[oldPlayers.findIndex((player) => player.id === id)].label;
  return { ...setup, fixedPairLabels: fixedPairs.map((pair) => pair.map(getNewLabel)) };
}
