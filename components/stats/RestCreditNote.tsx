import type { ReactElement } from "react";

import { AppText } from "@/components/ui/AppText";
import type { PlayerCounters } from "@/lib/session/counters";
import { formatList } from "@/utils/format";

/** The footnote for rest counts marked with an asterisk. */
export function RestCreditNote({ players }: { players: PlayerCounters[] }): ReactElement | null {
  const credits = players
    .filter((player) => player.restedOffset > 0)
    .map((player) => `${player.restedOffset} for ${player.label}`);
  if (credits.length === 0) {
    return null;
  }
  return (
    <AppText variant="caption" tone="neutral">
      {`* Includes rests credited for time away, which keep the turns fair: ${formatList(credits)}.`}
    </AppText>
  );
}
