import type { ReactElement } from "react";

import { AppText } from "@/components/ui/AppText";
import { sortByLabel } from "@/lib/names/names";
import type { PlayerCounters } from "@/lib/session/counters";
import { formatList, formatName } from "@/utils/format";

/** The footnote for rest counts marked with an asterisk. */
export function RestCreditNote({ players }: { players: PlayerCounters[] }): ReactElement | null {
  const credits = sortByLabel(players)
    .filter((player) => player.restedOffset > 0)
    .map((player) => `${player.restedOffset} for ${formatName(player)}`);
  if (credits.length === 0) {
    return null;
  }
  return (
    <AppText variant="caption" tone="neutral">
      {`* Includes rests credited for time away, which keep the turns fair: ${formatList(credits)}.`}
    </AppText>
  );
}
