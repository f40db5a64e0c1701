import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";

export type IconName = keyof typeof Ionicons.glyphMap;

export const ICON_FONT = Ionicons.font;

interface IconProps {
  name: IconName;
  color: string;
  size?: number;
}

/** Hidden from screen readers: the adjacent text or the parent's label carries the meaning. */
export function Icon({ name, color, size = 18 }: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} color={color} size={size} />;
}
