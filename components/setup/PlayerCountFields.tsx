import type { ReactElement } from "react";

import { Card } from "@/components/ui/Card";
import { Notice } from "@/components/ui/Notice";
import { Stepper } from "@/components/ui/Stepper";
import { MAX_PLAYER_COUNT, MIN_PLAYER_COUNT } from "@/constants/limits";
import { getPlayersPerMatch } from "@/lib/pairing/courts";
import { findSetupError, type SessionSetup } from "@/lib/session/setup";
import { MODE_NAMES } from "@/utils/format";

interface PlayerCountFieldsProps {
  setup: SessionSetup;
  onChange: (changes: Partial<SessionSetup>) => void;
}

export function PlayerCountFields({ setup, onChange }: PlayerCountFieldsProps): ReactElement {
  const { mode, playerCount, menCount } = setup;
  const error = findSetupError(setup);
  return (
    <Card>
      <Stepper
        label="Players"
        value={playerCount}
        min={MIN_PLAYER_COUNT}
        max={MAX_PLAYER_COUNT}
        onChange={(count) => onChange({ playerCount: count })}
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
          <Stepper
            label="Men"
            value={menCount}
            min={0}
            max={playerCount}
            onChange={(count) => onChange({ menCount: count })}
          />
          <Stepper
            label="Women"
            value={playerCount - menCount}
            min={0}
            max={playerCount}
            onChange={(count) => onChange({ menCount: playerCount - count })}
          />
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
