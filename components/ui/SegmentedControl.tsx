import type { ReactElement } from "react";

import { OptionGrid } from "./OptionGrid";

interface SegmentedControlProps<Value extends string> {
  accessibilityLabel: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  accessibilityLabel,
  values,
  selectedValue,
  getLabel,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const options = values.map((value) => ({
    label: getLabel(value),
    isSelected: value === selectedValue,
    isRepeatable: true,
    onPress: () => onChange(value),
  }));
  return (
    <OptionGrid
      accessibilityLabel={accessibilityLabel}
      columnCount={values.length}
      options={options}
    />
  );
}
