import type { ReactElement } from "react";
import { Rect, Svg } from "react-native-svg";

import { useTheme } from "@/hooks/useTheme";

interface HorizontalBarProps {
  value: number;
  maxValue: number;
  height: number;
}

/** Hidden from screen readers: the adjacent text gives the value. */
export function HorizontalBar({ value, maxValue, height }: HorizontalBarProps): ReactElement {
  const theme = useTheme();
  return (
    <Svg aria-hidden width="100%" height={height}>
      <Rect width="100%" height={height} rx={height / 2} fill={theme.border} />
      {value > 0 && (
        <Rect
          width={`${(100 * value) / maxValue}%`}
          height={height}
          rx={height / 2}
          fill={theme.accent}
        />
      )}
    </Svg>
  );
}
