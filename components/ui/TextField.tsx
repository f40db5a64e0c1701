import type { ReactElement } from "react";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

import { Icon, type IconName } from "./Icon";

/** A multiline field scrolls beyond about four lines. */
const MAX_HEIGHT = 104;

interface TextFieldProps extends Omit<TextInputProps, "style"> {
  accessibilityLabel: string;
  icon?: IconName;
}

/** A field for names, which autocorrection would change. Fills the width of a row. */
export function TextField({ icon, ...props }: TextFieldProps): ReactElement {
  const theme = useTheme();
  const hintColor = theme.tones.neutral.text;
  return (
    <View style={[styles.field, { backgroundColor: theme.card, borderColor: theme.outline }]}>
      {icon && <Icon name={icon} color={hintColor} />}
      <TextInput
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        placeholderTextColor={hintColor}
        {...props}
        style={[styles.input, { color: theme.text }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.sm,
    borderWidth: 1,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: MAX_HEIGHT,
    paddingVertical: SPACING.md,
    fontSize: 16,
  },
});
