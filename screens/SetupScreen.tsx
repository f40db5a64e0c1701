import { useState, type ReactElement } from "react";

import { PlayerCountFields } from "@/components/setup/PlayerCountFields";
import { SetupSummary } from "@/components/setup/SetupSummary";
import { StartButton } from "@/components/setup/StartButton";
import { Card } from "@/components/ui/Card";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Stepper } from "@/components/ui/Stepper";
import { MAX_COURT_COUNT, MIN_COURT_COUNT } from "@/constants/limits";
import { MODES } from "@/lib/pairing/types";
import { resolveSetup, type SessionSetup, type SetupInput } from "@/lib/session/setup";
import { MODE_NAMES } from "@/utils/format";

export function SetupScreen(): ReactElement {
  const [input, setInput] = useState<SetupInput>({ mode: "doubles", courtCount: 2 });
  const setup = resolveSetup(input);

  function updateInput(changes: Partial<SessionSetup>): void {
    // Any other change can alter the player count, so it restores the equal gender split.
    setInput({ ...input, menCount: undefined, ...changes });
  }

  return (
    <ScrollScreen footer={<StartButton setup={setup} />}>
      <SegmentedControl
        accessibilityLabel="Mode"
        values={MODES}
        selectedValue={setup.mode}
        getLabel={(mode) => MODE_NAMES[mode]}
        onChange={(mode) => updateInput({ mode })}
      />
      <Card>
        <Stepper
          label="Courts"
          value={setup.courtCount}
          min={MIN_COURT_COUNT}
          max={MAX_COURT_COUNT}
          onChange={(courtCount) => updateInput({ courtCount })}
        />
      </Card>
      <PlayerCountFields setup={setup} onChange={updateInput} />
      <SetupSummary setup={setup} />
    </ScrollScreen>
  );
}
