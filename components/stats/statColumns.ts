import type { Mode } from "@/lib/pairing/types";
import type { PlayerStats } from "@/lib/session/stats";
import { formatNameAndStatus, formatRestCount, formatWinRate } from "@/utils/format";

export interface StatColumn {
  name: string;
  abbreviation: string;
  /** In dp, at the default font size. */
  minWidth: number;
  formatValue: (player: PlayerStats) => string | number;
  /** Replaces `formatValue` for screen readers. */
  formatSpokenValue?: (player: PlayerStats) => string;
}

export const RESULT_COLUMNS: StatColumn[] = [
  { name: "Played", abbreviation: "P", minWidth: 27, formatValue: ({ played }) => played },
  {
    name: "Rested",
    abbreviation: "R",
    minWidth: 31,
    formatValue: ({ rested, restedOffset }) => (restedOffset > 0 ? `${rested}*` : rested),
    formatSpokenValue: formatRestCount,
  },
  { name: "Wins", abbreviation: "W", minWidth: 27, formatValue: ({ wins }) => wins },
  { name: "Losses", abbreviation: "L", minWidth: 27, formatValue: ({ losses }) => losses },
  {
    name: "Win %",
    abbreviation: "%",
    minWidth: 42,
    formatValue: ({ winRate }) => formatWinRate(winRate),
  },
];

const PARTNERS_COLUMN: StatColumn = {
  name: "Different partners",
  abbreviation: "Ptn",
  minWidth: 29,
  formatValue: ({ distinctPartnerCount }) => distinctPartnerCount,
};

const OPPONENTS_COLUMN: StatColumn = {
  name: "Different opponents",
  abbreviation: "Opp",
  minWidth: 29,
  formatValue: ({ distinctOpponentCount }) => distinctOpponentCount,
};

export function getTableColumns(mode: Mode): StatColumn[] {
  return mode === "singles"
    ? [...RESULT_COLUMNS, OPPONENTS_COLUMN]
    : [...RESULT_COLUMNS, PARTNERS_COLUMN, OPPONENTS_COLUMN];
}

/** One player's row as a sentence for screen readers. */
export function formatStatsDescription(player: PlayerStats, columns: StatColumn[]): string {
  const values = columns.map(
    ({ name, formatValue, formatSpokenValue = formatValue }) =>
      `${name.toLowerCase()} ${formatSpokenValue(player)}`,
  );
  const rank = player.rank === null ? "" : `, rank ${player.rank}`;
  return `${formatNameAndStatus(player)}: ${values.join(", ")}${rank}`;
}
