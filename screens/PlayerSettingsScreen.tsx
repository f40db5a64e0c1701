import { useLayoutEffect, type ReactElement } from "react";

import { GenderControl } from "@/components/names/GenderControl";
import { NameForm } from "@/components/names/NameForm";
import { FixedPartnerPicker } from "@/components/players/FixedPartnerPicker";
import { RestRequestNotice } from "@/components/players/RestRequestNotice";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Checkbox } from "@/components/ui/Checkbox";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { useAppDispatch } from "@/hooks/useAppDispatch";
import { useAppSelector } from "@/hooks/useAppSelector";
import { useCloseScreenWhen } from "@/hooks/useCloseScreenWhen";
import { findLabelError, findPlayer, getAutomaticLabel, isInAnyRound } from "@/lib/session/players";
import type { ScreenProps } from "@/navigation/routes";
import { selectActiveSession } from "@/slices/selectors";
import {
  cancelRestRequest,
  removePlayer,
  renamePlayer,
  requestRest,
  setPlayerGender,
} from "@/slices/sessionSlice";

export function PlayerSettingsScreen({
  navigation,
  route,
}: ScreenProps<"PlayerSettings">): ReactElement | null {
  const id = route.params.playerId;
  const dispatch = useAppDispatch();
  const session = useAppSelector(selectActiveSession);
  const player = session && findPlayer(session.players, id);
  const title = player?.label;
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);
  useCloseScreenWhen(!player);
  if (!player) {
    return null;
  }
  const isSittingOut = session.requestedRestIds?.includes(id) ?? false;
  const isCorrectable = !isInAnyRound(session, id);

  return (
    <ScrollScreen>
      <NameForm
        savedName={player.label}
        defaultName={getAutomaticLabel(player)}
        findError={(label) => findLabelError(session.players, { ...player, label })}
        onSave={(label) => dispatch(renamePlayer({ id, label }))}
      />
      {isCorrectable && player.gender && (
        <GenderControl
          gender={player.gender}
          onChange={(gender) => dispatch(setPlayerGender({ id, gender }))}
        />
      )}
      {player.status === "active" && (
        <Card isCompact>
          <Checkbox
            label="Sit out next round"
            isChecked={isSittingOut}
            onChange={(isChecked) => dispatch(isChecked ? requestRest(id) : cancelRestRequest(id))}
          />
          {isSittingOut && <RestRequestNotice session={session} />}
        </Card>
      )}
      {isCorrectable && (
        <Button
          variant="destructive"
          icon="trash-outline"
          label="Remove from this session"
          onPress={() => dispatch(removePlayer(id))}
        />
      )}
      {session.mode !== "singles" && <FixedPartnerPicker session={session} player={player} />}
    </ScrollScreen>
  );
}
