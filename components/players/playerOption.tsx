import { Chip } from "@/components/ui/Chip";
import type { OptionProps } from "@/components/ui/Option";
import type { Player } from "@/lib/session/schema";
import { formatNameAndStatus } from "@/utils/format";

import { GenderBadge } from "./GenderBadge";

export function createPlayerOption(
  player: Player,
  isSelected: boolean,
  onPress: () => void,
): OptionProps {
  return {
    label: player.label,
    accessibilityLabel: formatNameAndStatus(player),
    isSelected,
    onPress,
    children: (
      <>
        {player.gender && <GenderBadge gender={player.gender} />}
        {player.status === "left" && <Chip label="Left" tone="neutral" />}
      </>
    ),
  };
}
