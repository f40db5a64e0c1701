import type { ReactElement } from "react";

import { Sheet } from "@/components/sheets/Sheet";
import { OptionGrid } from "@/components/ui/OptionGrid";
import { useSession } from "@/hooks/useSession";
import type { ScreenProps } from "@/navigation/routes";
import { formatCount } from "@/utils/format";

export function RoundPickerScreen({
  navigation,
  route,
}: ScreenProps<"RoundPicker">): ReactElement | null {
  const { sessionId, roundNumber } = route.params;
  const session = useSession(sessionId);
  if (!session) {
    return null;
  }
  const options = session.rounds.map(({ number }) => ({
    label: String(number),
    accessibilityLabel: `Round ${number}`,
    isSelected: number === roundNumber,
    onPress: () => navigation.popTo("RoundDetail", { sessionId, roundNumber: number }),
  }));

  return (
    <Sheet
      title="Jump to round"
      subtitle={`${formatCount(options.length, "round")} in this session`}
    >
      <OptionGrid accessibilityLabel="Rounds" columnCount={5} options={options} />
    </Sheet>
  );
}
