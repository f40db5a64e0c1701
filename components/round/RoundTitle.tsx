import type { ReactElement } from "react";

import { AppText } from "@/components/ui/AppText";
import { useAppSelector } from "@/hooks/useAppSelector";
import { selectActiveSession } from "@/slices/selectors";

/** The native header has a fixed height. */
const MAX_FONT_SCALE = 1.3;

export function RoundTitle(): ReactElement {
  const roundCount = useAppSelector((state) => selectActiveSession(state)?.rounds.length);
  return (
    <AppText role="heading" variant="title" maxFontSizeMultiplier={MAX_FONT_SCALE}>
      {roundCount ? `Round ${roundCount}` : "Ready"}
    </AppText>
  );
}
