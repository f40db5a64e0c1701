import type { Gender, Mode } from "@/lib/pairing/types";
import type { PlayerCounters } from "@/lib/session/counters";
import type { QueueUsage } from "@/lib/session/courtUsage";
import type { Player, Session } from "@/lib/session/schema";

export const MODE_NAMES: Record<Mode, string> = {
  singles: "Singles",
  doubles: "Doubles",
  mixed: "Mixed Doubles",
};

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
export function formatRosterSize(queues: QueueUsage[]): string {
  return queues.map(({ activeCount, gender }) => formatPlayerCount(activeCount, gender)).join(", ");
}

/** "P1, P2 and P3". Hermes has no `Intl.ListFormat`. */
export function formatList(items: string[]): string {
  return items.length <= 2
    ? items.join(" and ")
    : `${items.slice(0, -1).join(", ")} and ${items.at(-1)}`;
}

export function formatLabels(players: Player[]): string {
  return formatList(players.map((player) => player.label));
}

/** The text that replaces a label and its gender badge for a screen reader. */
function formatAccessibleName({ label, gender }: Player): string {
  return gender === null ? label : `${label} (${getPlayerNoun(gender)})`;
}

export function formatAccessibleNames(players: Player[]): string {
  return formatList(players.map(formatAccessibleName));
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

export function formatSessionSize({ courtNumbers, players, rounds }: Session): string {
  return [
    formatCount(courtNumbers.length, "court"),
    formatPlayerCount(players.length),
    formatCount(rounds.length, "round"),
  ].join(" · ");
}
