import type { ReactElement } from "react";

import { OptionSheet } from "@/components/sheets/OptionSheet";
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
    <OptionSheet
      title="Jump to round"
      subtitle={`${formatCount(options.length, "round")} in this session`}
      columnCount={5}
      options={options}
    />
  );
}
