import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Tone } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

import { Icon, type IconName } from "./Icon";

interface IconBoxProps {
  icon: IconName;
  /** Width and height of the tinted box. */
  size: number;
  tone?: Tone;
}

export function IconBox({ icon, size, tone = "accent" }: IconBoxProps): ReactElement {
  const { fill, text } = useTheme().tones[tone];
  return (
    <View
      style={[
        styles.box,
        { width: size, height: size, borderRadius: size / 3, backgroundColor: fill },
      ]}
    >
      <Icon name={icon} color={text} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: "center", justifyContent: "center" },
});
