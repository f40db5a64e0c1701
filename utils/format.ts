import { MAX_PLAYER_COUNT } from "@/constants/limits";
import { createRestQueues } from "@/lib/pairing/courts";
import type { Gender, Mode } from "@/lib/pairing/types";
import type { PlayerCounters } from "@/lib/session/counters";
import { getCourtUsage } from "@/lib/session/courtUsage";
import type { Person, Player, Session } from "@/lib/session/schema";

export const MODE_NAMES: Record<Mode, string> = {
  singles: "Singles",
  doubles: "Doubles",
  mixed: "Mixed Doubles",
};

export const PLAYER_LIMIT_MESSAGE = `A session holds at most ${MAX_PLAYER_COUNT} players`;

const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08ff\ufb1d-\ufefc]/;

const PLAYER_NOUNS = {
  M: { singular: "man", plural: "men" },
  F: { singular: "woman", plural: "women" },
  any: { singular: "player", plural: "players" },
};

export function getPlayerNoun(gender: Gender | null, count: number = 1): string {
  const { singular, plural } = PLAYER_NOUNS[gender ?? "any"];
  return count === 1 ? singular : plural;
}

export function formatCount(
  count: number,
  singular: string,
  plural: string = `${singular}s`,
): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

export function formatPlayerCount(count: number, gender: Gender | null = null): string {
  return `${count} ${getPlayerNoun(gender, count)}`;
}

/** "10 players", or "7 men, 5 women" in Mixed Doubles. */
export function formatRosterSize(mode: Mode, players: Player[]): string {
  return createRestQueues(mode, players)
    .map((queue) => formatPlayerCount(queue.players.length, queue.gender))
    .join(", ");
}

/** "P1, P2 and P3", with semicolons if an item has a comma. Hermes has no `Intl.ListFormat`. */
export function formatList(items: string[]): string {
  const separator = items.some((item) => item.includes(",")) ? "; " : ", ";
  return items.length <= 2
    ? items.join(" and ")
    : `${items.slice(0, -1).join(separator)} and ${items.at(-1)}`;
}

/** A label for use in a sentence. Isolation stops a right-to-left name from reordering it. */
export function formatName({ label }: Pick<Person, "label">): string {
  return RIGHT_TO_LEFT_PATTERN.test(label) ? `\u200e\u2068${label}\u2069` : label;
}

export function formatLabels(players: Person[]): string {
  return formatList(players.map(formatName));
}

/** "court 5", or "courts 1 and 2". */
export function formatCourtNumbers(courtNumbers: number[]): string {
  return `${courtNumbers.length === 1 ? "court" : "courts"} ${formatList(courtNumbers.map(String))}`;
}

/** "2 of 3 courts": those of the newest round, or of the first round before it is generated. */
export function formatCourtsInUse(session: Session): string {
  const { courtNumbers, rounds } = session;
  const matches = rounds.at(-1)?.matches;
  if (matches?.some(({ court }) => !courtNumbers.includes(court))) {
    return `${formatCount(matches.length, "court")} in use`;
  }
  const usedCourtCount = matches?.length ?? getCourtUsage(session).usedCourtCount;
  return `${usedCourtCount} of ${formatCount(courtNumbers.length, "court")}`;
}

/** The text that replaces a label and its gender badge for a screen reader. */
function formatAccessibleName({ label, gender }: Player): string {
  return gender === null ? label : `${label} (${getPlayerNoun(gender)})`;
}

export function formatAccessibleNames(players: Player[], showsStatus: boolean = false): string {
  return formatList(players.map(showsStatus ? formatNameAndStatus : formatAccessibleName));
}

export function formatNameAndStatus(player: Player): string {
  return `${formatAccessibleName(player)}${player.status === "left" ? ", left" : ""}`;
}

export function formatRestCount({ rested, restedOffset }: PlayerCounters): string {
  return restedOffset === 0 ? String(rested) : `${rested} (${restedOffset} credited for time away)`;
}

export function formatWinRate(winRate: number | null): string {
  return winRate === null ? "—" : `${Math.round(winRate * 100)}%`;
}

/** The court count is the most that a round used. */
export function formatSessionSize({ courtNumbers, players, rounds }: Session): string {
  const usedCourtCount = Math.max(0, ...rounds.map((round) => round.matches.length));
  return [
    formatCount(usedCourtCount || courtNumbers.length, "court"),
    formatPlayerCount(players.length),
    formatCount(rounds.length, "round"),
  ].join(" · ");
}
