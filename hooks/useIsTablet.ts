import { useWindowDimensions } from "react-native";

import { MIN_TABLET_WIDTH } from "@/constants/theme";

export function useIsTablet(): boolean {
  return useWindowDimensions().width >= MIN_TABLET_WIDTH;
}
