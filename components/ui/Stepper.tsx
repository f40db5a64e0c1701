import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { MIN_TOUCH_SIZE } from "@/constants/theme";
import { useDevice } from "@/hooks/useDevice";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { Row } from "./Row";

interface StepperProps {
  /** A plural noun, such as "Courts". */
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, min, max, onChange }: StepperProps): ReactElement {
  const { announceMessage } = useDevice();

  function changeValue(newValue: number): void {
    announceMessage(`${label}: ${newValue}`);
    onChange(newValue);
  }

  return (
    <Row isSpread>
      <AppText variant="label">{label}</AppText>
      <Row>
        <IconButton
          isRepeatable
          icon="remove"
          accessibilityLabel={`Fewer ${label.toLowerCase()}`}
          disabled={value <= min}
          onPress={() => changeValue(value - 1)}
        />
        <AppText variant="title" aria-label={`${label}: ${value}`} style={styles.value}>
          {value}
        </AppText>
        <IconButton
          isRepeatable
          icon="add"
          accessibilityLabel={`More ${label.toLowerCase()}`}
          disabled={value >= max}
          onPress={() => changeValue(value + 1)}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: MIN_TOUCH_SIZE, textAlign: "center" },
});
