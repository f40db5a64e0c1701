import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  /** Set when the adjacent content shows `label`, which is then only read out. */
  isLabelHidden?: boolean;
}

export function Checkbox({
  label,
  isChecked,
  onChange,
  isLabelHidden = false,
}: CheckboxProps): ReactElement {
  const { tones } = useTheme();
  return (
    <Touchable
      isRepeatable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      style={[styles.checkbox, !isLabelHidden && styles.wide]}
      onPress={() => onChange(!isChecked)}
    >
      <Icon
        name={isChecked ? "checkbox" : "square-outline"}
        color={tones[isChecked ? "accent" : "neutral"].text}
        size={26}
      />
      {!isLabelHidden && <AppText variant="label">{label}</AppText>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  wide: { flexGrow: 1, flexShrink: 1 },
});
