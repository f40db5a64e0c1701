import capitalize from "lodash/capitalize";
import type { ReactElement } from "react";

import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { GENDERS, type Gender } from "@/lib/pairing/types";
import { getPlayerNoun } from "@/utils/format";

interface GenderControlProps {
  gender: Gender | null;
  onChange: (gender: Gender) => void;
}

export function GenderControl({ gender, onChange }: GenderControlProps): ReactElement {
  return (
    <SegmentedControl
      accessibilityLabel="Gender"
      values={GENDERS}
      selectedValue={gender}
      getLabel={(value) => capitalize(getPlayerNoun(value))}
      onChange={onChange}
    />
  );
}
