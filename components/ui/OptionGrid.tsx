import type { ReactElement } from "react";
import { useWindowDimensions, View, type LayoutChangeEvent } from "react-native";

import { SPACING } from "@/constants/theme";

import { Grid } from "./Grid";
import { Option, type OptionProps } from "./Option";

interface OptionGridProps {
  accessibilityLabel: string;
  /** The number of columns at the default font size. Larger text gets fewer. */
  columnCount: number;
  options: OptionProps[];
  /** Makes the options checkboxes. */
  isMultiple?: boolean;
  /** Receives the distance from the top of the grid to the row of the first selected option. */
  onSelectedOffset?: (offset: number) => void;
}

export function OptionGrid({
  accessibilityLabel,
  columnCount,
  options,
  isMultiple = false,
  onSelectedOffset,
}: OptionGridProps): ReactElement {
  const fontScale = Math.max(1, useWindowDimensions().fontScale);
  const scaledColumnCount = Math.max(1, Math.round(columnCount / fontScale));

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const selectedIndex = Math.max(
      0,
      options.findIndex((option) => option.isSelected),
    );
    const rowHeight = nativeEvent.layout.height / Math.ceil(options.length / scaledColumnCount);
    onSelectedOffset?.(rowHeight * Math.floor(selectedIndex / scaledColumnCount));
  }

  return (
    <View
      role={isMultiple ? "group" : "radiogroup"}
      aria-label={accessibilityLabel}
      onLayout={handleLayout}
    >
      <Grid columnCount={scaledColumnCount} gap={SPACING.sm}>
        {options.map((option, index) => (
          <Option key={index} role={isMultiple ? "checkbox" : "radio"} {...option} />
        ))}
      </Grid>
    </View>
  );
}
