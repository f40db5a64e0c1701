import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { SPACING } from "@/constants/theme";

import { Option } from "./Option";
import { Row } from "./Row";

interface SegmentedControlProps<Value extends string> {
  accessibilityLabel: string;
  values: readonly Value[];
  selectedValue: Value | null;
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
  return (
    <Row role="radiogroup" aria-label={accessibilityLabel}>
      {values.map((value) => (
        <Option
          key={value}
          isRepeatable
          label={getLabel(value)}
          isSelected={value === selectedValue}
          style={styles.segment}
          onPress={() => onChange(value)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Segments are equal, except that one with a long label takes the width that it needs.
  segment: { flexGrow: 1, minWidth: "26%", paddingHorizontal: SPACING.md },
});
