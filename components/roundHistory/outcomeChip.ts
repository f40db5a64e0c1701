import type { ChipProps } from "@/components/ui/Chip";
import type { Outcome } from "@/lib/session/participation";

const PAST_CHIPS: Record<Outcome, ChipProps> = {
  won: { label: "Won", tone: "success" },
  lost: { label: "Lost", tone: "error" },
  unscored: { label: "No result", tone: "warning" },
  rested: { label: "Rested", tone: "accent" },
  satOut: { label: "Sat out", tone: "accent" },
  absent: { label: "Away", tone: "neutral" },
};

const CURRENT_CHIPS: Record<Outcome, ChipProps> = {
  ...PAST_CHIPS,
  unscored: { label: "Playing", tone: "accent" },
  rested: { label: "Resting", tone: "accent" },
  satOut: { label: "Sitting out", tone: "accent" },
};

export function getOutcomeChip(outcome: Outcome, isCurrentRound: boolean): ChipProps {
  return (isCurrentRound ? CURRENT_CHIPS : PAST_CHIPS)[outcome];
}
