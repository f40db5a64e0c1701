import { DefaultTheme, type Theme as NavigationTheme } from "@react-navigation/native";
import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";

import { IconButton } from "@/components/ui/IconButton";
import { RADIUS, type Theme } from "@/constants/theme";

import type { RootNavigation } from "./routes";

export const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShadowVisible: false,
  headerBackButtonDisplayMode: "minimal",
  headerTitleStyle: { fontSize: 17, fontWeight: "800" },
};

export const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: "formSheet",
  headerShown: false,
  // Android lays the content out for the largest detent, so a smaller one would cut the list off.
  sheetAllowedDetents: [0.9],
  sheetCornerRadius: RADIUS.xl,
};

/**
 * A screen with a text field that opens above a sheet. A sheet barely rises for Android's keyboard,
 * and iOS can present a screen above a sheet but cannot push one. Android pushes a `modal`.
 */
export function getFormOptions({
  navigation,
}: {
  navigation: Pick<RootNavigation, "goBack">;
}): NativeStackNavigationOptions {
  return {
    ...SCREEN_OPTIONS,
    presentation: "modal",
    headerBackVisible: false,
    headerRight: () => (
      <IconButton isPlain icon="close" accessibilityLabel="Close" onPress={navigation.goBack} />
    ),
  };
}

export function createNavigationTheme(theme: Theme): NavigationTheme {
  const { background, text, border, tones } = theme;
  return {
    dark: theme.isDark,
    fonts: DefaultTheme.fonts,
    colors: {
      background,
      text,
      border,
      card: background,
      primary: tones.accent.text,
      notification: tones.error.text,
    },
  };
}
