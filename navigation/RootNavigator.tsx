import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from "@react-navigation/native";
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from "@react-navigation/native-stack";
import type { ReactElement } from "react";

import { EndSessionButton } from "@/components/round/EndSessionButton";
import { RADIUS, type Theme } from "@/constants/theme";
import { useAppSelector } from "@/hooks/useAppSelector";
import { useTheme } from "@/hooks/useTheme";
import { HistoryScreen } from "@/screens/HistoryScreen";
import { HomeScreen } from "@/screens/HomeScreen";
import { PlayerFilterScreen } from "@/screens/PlayerFilterScreen";
import { PlayersScreen } from "@/screens/PlayersScreen";
import { RoundDetailScreen } from "@/screens/RoundDetailScreen";
import { RoundHistoryScreen } from "@/screens/RoundHistoryScreen";
import { RoundPickerScreen } from "@/screens/RoundPickerScreen";
import { RoundScreen } from "@/screens/RoundScreen";
import { SavedSessionScreen } from "@/screens/SavedSessionScreen";
import { SetupScreen } from "@/screens/SetupScreen";
import { StatsScreen } from "@/screens/StatsScreen";
import { selectHasActiveSession } from "@/slices/selectors";

import type { RootStackParamList } from "./routes";
import { ScreenLayout } from "./ScreenLayout";

const Stack = createNativeStackNavigator<RootStackParamList>();

const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShadowVisible: false,
  headerBackButtonDisplayMode: "minimal",
  headerTitleStyle: { fontSize: 17, fontWeight: "800" },
};

const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: "formSheet",
  headerShown: false,
  // Android lays the content out for the largest detent, so a smaller one would cut the list off.
  sheetAllowedDetents: [0.9],
  sheetCornerRadius: RADIUS.xl,
};

function createNavigationTheme(theme: Theme): NavigationTheme {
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

interface RootNavigatorProps {
  /** Whether an active session opens on Round, with Home below it in the stack. */
  shouldResumeSession: boolean;
}

export function RootNavigator({ shouldResumeSession }: RootNavigatorProps): ReactElement {
  const theme = useTheme();
  const hasActiveSession = useAppSelector(selectHasActiveSession);
  const initialRouteNames = shouldResumeSession && hasActiveSession ? ["Home", "Round"] : ["Home"];

  return (
    <NavigationContainer
      theme={createNavigationTheme(theme)}
      initialState={{ routes: initialRouteNames.map((name) => ({ name })) }}
    >
      <Stack.Navigator>
        <Stack.Group
          screenOptions={SCREEN_OPTIONS}
          screenLayout={({ children }) => <ScreenLayout>{children}</ScreenLayout>}
        >
          <Stack.Screen name="Home" component={HomeScreen} options={{ title: "Dinkwheel" }} />
          <Stack.Screen name="Setup" component={SetupScreen} options={{ title: "Session Setup" }} />
          <Stack.Screen
            name="Round"
            component={RoundScreen}
            options={{ title: "Session", headerRight: () => <EndSessionButton /> }}
          />
          <Stack.Screen
            name="RoundHistory"
            component={RoundHistoryScreen}
            options={{ title: "Round History" }}
          />
          <Stack.Screen
            name="RoundDetail"
            component={RoundDetailScreen}
            options={{ title: "Round Detail" }}
          />
          <Stack.Screen name="Stats" component={StatsScreen} />
          {/* From iOS 26 the back gesture covers the whole screen and competes with row swipes. */}
          <Stack.Screen
            name="History"
            component={HistoryScreen}
            options={{ fullScreenGestureEnabled: false }}
          />
          <Stack.Screen
            name="SavedSession"
            component={SavedSessionScreen}
            options={{ title: "Saved Session" }}
          />
        </Stack.Group>
        <Stack.Group screenOptions={SHEET_OPTIONS}>
          <Stack.Screen name="Players" component={PlayersScreen} />
          <Stack.Screen name="PlayerFilter" component={PlayerFilterScreen} />
          <Stack.Screen name="RoundPicker" component={RoundPickerScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
