import type { ReactElement } from "react";

import { Card } from "@/components/ui/Card";
import { Notice } from "@/components/ui/Notice";
import { Stepper } from "@/components/ui/Stepper";
import { MAX_PLAYER_COUNT, MIN_PLAYER_COUNT } from "@/constants/limits";
import { useAppDispatch } from "@/hooks/useAppDispatch";
import { getPlayersPerMatch } from "@/lib/pairing/courts";
import type { Gender } from "@/lib/pairing/types";
import { countByGender, countWomen, findSetupError, type SessionSetup } from "@/lib/session/setup";
import { setGenderCount, setPlayerCount } from "@/slices/setupSlice";
import { MODE_NAMES } from "@/utils/format";

export function PlayerCountFields({ setup }: { setup: SessionSetup }): ReactElement {
  const dispatch = useAppDispatch();
  const { mode, playerCount, menCount, namedPlayers } = setup;
  const error = findSetupError(setup);

  function renderGenderStepper(label: string, gender: Gender, value: number): ReactElement {
    const otherCount = playerCount - value;
    return (
      <Stepper
        label={label}
        value={value}
        min={Math.max(countByGender(namedPlayers, gender), MIN_PLAYER_COUNT - otherCount)}
        max={MAX_PLAYER_COUNT - otherCount}
        onChange={(count) => dispatch(setGenderCount({ gender, count }))}
      />
    );
  }

  return (
    <Card>
      <Stepper
        label="Players"
        value={playerCount}
        min={Math.max(MIN_PLAYER_COUNT, namedPlayers.length)}
        max={MAX_PLAYER_COUNT}
        onChange={(count) => dispatch(setPlayerCount(count))}
      />
      {error === "tooFewPlayers" && (
        <Notice
          tone="error"
          message={`${MODE_NAMES[mode]} needs at least ${getPlayersPerMatch(mode)} players.`}
        />
      )}
      {error === "oddPlayerCount" && (
        <Notice tone="error" message="Mixed Doubles needs an even number of players." />
      )}
      {mode === "mixed" && (
        <>
          {renderGenderStepper("Men", "M", menCount)}
          {renderGenderStepper("Women", "F", countWomen(setup))}
        </>
      )}
      {error === "unequalGenderCounts" && (
        <Notice
          tone="error"
          message="Mixed Doubles starts with equal numbers of men and women. Add anyone extra as a late arrival."
        />
      )}
    </Card>
  );
}
