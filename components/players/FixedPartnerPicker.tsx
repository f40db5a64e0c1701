import type { ReactElement } from "react";

import { AppText } from "@/components/ui/AppText";
import { OptionGrid } from "@/components/ui/OptionGrid";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { useAppDispatch } from "@/hooks/useAppDispatch";
import { sortByLabel } from "@/lib/names/names";
import { canBeFixedPair, findFixedPartnerId } from "@/lib/session/fixedPairs";
import { hasName } from "@/lib/session/players";
import { getNextRoundSettings } from "@/lib/session/roundSettings";
import type { Player, Session } from "@/lib/session/schema";
import { clearFixedPair, setFixedPair } from "@/slices/sessionSlice";

import { createPlayerOption } from "./playerOption";

/** Offers the current partner, and the active players who have no active fixed partner. */
export function FixedPartnerPicker({
  session,
  player,
}: {
  session: Session;
  player: Player;
}): ReactElement {
  const dispatch = useAppDispatch();
  const partnerId = findFixedPartnerId(session.fixedPairs, player.id);
  const pairedIds = getNextRoundSettings(session).fixedPairs.flat();
  const playerOptions = sortByLabel(session.players)
    .filter((other) => canBeFixedPair(session.mode, player, other))
    .filter(
      ({ id, status }) => id === partnerId || (status === "active" && !pairedIds.includes(id)),
    )
    .map((other) =>
      createPlayerOption(other, other.id === partnerId, () =>
        dispatch(setFixedPair([player.id, other.id])),
      ),
    );
  const emptyOption = {
    label: "None",
    accessibilityLabel: "No fixed partner",
    isSelected: partnerId === undefined,
    onPress: () => dispatch(clearFixedPair(player.id)),
  };

  return (
    <>
      <SectionHeading title="Fixed partner" />
      <AppText variant="caption" tone="neutral">
        From the next round, the two are partners whenever both play.
      </AppText>
      <OptionGrid
        accessibilityLabel="Fixed partner"
        columnCount={session.players.some(hasName) ? 2 : 3}
        options={[emptyOption, ...playerOptions]}
      />
    </>
  );
}
