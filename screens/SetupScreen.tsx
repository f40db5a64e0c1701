import type { ReactElement } from "react";

import { NamesRow } from "@/components/setup/NamesRow";
import { PlayerCountFields } from "@/components/setup/PlayerCountFields";
import { SetupSummary } from "@/components/setup/SetupSummary";
import { StartButton } from "@/components/setup/StartButton";
import { Card } from "@/components/ui/Card";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Stepper } from "@/components/ui/Stepper";
import { MAX_COURT_COUNT, MIN_COURT_COUNT } from "@/constants/limits";
import { useAppDispatch } from "@/hooks/useAppDispatch";
import { useAppSelector } from "@/hooks/useAppSelector";
import { MODES } from "@/lib/pairing/types";
import type { ScreenProps } from "@/navigation/routes";
import { selectSetup } from "@/slices/selectors";
import { setCourtCount, setMode } from "@/slices/setupSlice";
import { MODE_NAMES } from "@/utils/format";

export function SetupScreen({ navigation }: ScreenProps<"Setup">): ReactElement {
  const dispatch = useAppDispatch();
  const setup = useAppSelector(selectSetup);
  return (
    <ScrollScreen footer={<StartButton setup={setup} />}>
      <SegmentedControl
        accessibilityLabel="Mode"
        values={MODES}
        selectedValue={setup.mode}
        getLabel={(mode) => MODE_NAMES[mode]}
        onChange={(mode) => dispatch(setMode(mode))}
      />
      <Card>
        <Stepper
          label="Courts"
          value={setup.courtCount}
          min={MIN_COURT_COUNT}
          max={MAX_COURT_COUNT}
          onChange={(courtCount) => dispatch(setCourtCount(courtCount))}
        />
      </Card>
      <PlayerCountFields setup={setup} />
      <NamesRow setup={setup} onPress={() => navigation.navigate("Names")} />
      <SetupSummary setup={setup} />
    </ScrollScreen>
  );
}
