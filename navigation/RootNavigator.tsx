import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { PropsWithChildren, ReactElement } from "react";

import { EndSessionButton } from "@/components/round/EndSessionButton";
import { RoundTitle } from "@/components/round/RoundTitle";
import { useAppSelector } from "@/hooks/useAppSelector";
import { useTheme } from "@/hooks/useTheme";
import { BoardScreen } from "@/screens/BoardScreen";
import { CourtsScreen } from "@/screens/CourtsScreen";
import { HistoryScreen } from "@/screens/HistoryScreen";
import { HomeScreen } from "@/screens/HomeScreen";
import { LateArrivalsScreen } from "@/screens/LateArrivalsScreen";
import { NamesScreen } from "@/screens/NamesScreen";
import { PlayerFilterScreen } from "@/screens/PlayerFilterScreen";
import { PlayerSettingsScreen } from "@/screens/PlayerSettingsScreen";
import { PlayersScreen } from "@/screens/PlayersScreen";
import { RegularSettingsScreen } from "@/screens/RegularSettingsScreen";
import { RoundDetailScreen } from "@/screens/RoundDetailScreen";
import { RoundHistoryScreen } from "@/screens/RoundHistoryScreen";
import { RoundPickerScreen } from "@/screens/RoundPickerScreen";
import { RoundScreen } from "@/screens/RoundScreen";
import { SavedSessionScreen } from "@/screens/SavedSessionScreen";
import { SetupScreen } from "@/screens/SetupScreen";
import { StatsScreen } from "@/screens/StatsScreen";
import { SwapScreen } from "@/screens/SwapScreen";
import { selectHasActiveSession } from "@/slices/selectors";

import { ACTIVE_SESSION_ROUTES, type RootStackParamList } from "./routes";
import { ScreenLayout } from "./ScreenLayout";
import {
  createNavigationTheme,
  getFormOptions,
  SCREEN_OPTIONS,
  SHEET_OPTIONS,
} from "./screenOptions";

const { Navigator, Group, Screen } = createNativeStackNavigator<RootStackParamList>();

function renderScreenLayout({ children }: PropsWithChildren): ReactElement {
  return <ScreenLayout>{children}</ScreenLayout>;
}

interface RootNavigatorProps {
  /** Whether an active session opens on Round, with Home below it in the stack. */
  shouldResumeSession: boolean;
}

export function RootNavigator({ shouldResumeSession }: RootNavigatorProps): ReactElement {
  const theme = useTheme();
  const opensOnRound = useAppSelector(selectHasActiveSession) && shouldResumeSession;

  return (
    <NavigationContainer
      theme={createNavigationTheme(theme)}
      initialState={opensOnRound ? { routes: ACTIVE_SESSION_ROUTES } : undefined}
    >
      <Navigator>
        <Group screenOptions={SCREEN_OPTIONS} screenLayout={renderScreenLayout}>
          <Screen name="Home" component={HomeScreen} options={{ title: "Dinkwheel" }} />
          <Screen name="Setup" component={SetupScreen} options={{ title: "Session Setup" }} />
          <Screen name="Names" component={NamesScreen} options={{ title: "Who is playing" }} />
          <Screen
            name="Round"
            component={RoundScreen}
            layout={({ children }) => (
              <ScreenLayout hasStorageNotice={false}>{children}</ScreenLayout>
            )}
            options={{ headerTitle: () => <RoundTitle />, headerRight: () => <EndSessionButton /> }}
          />
          <Screen
            name="Board"
            component={BoardScreen}
            options={{ headerTitle: () => <RoundTitle /> }}
          />
          <Screen
            name="RoundHistory"
            component={RoundHistoryScreen}
            options={{ title: "Round History" }}
          />
          <Screen
            name="RoundDetail"
            component={RoundDetailScreen}
            options={{ title: "Round Detail" }}
          />
          <Screen name="Stats" component={StatsScreen} />
          {/* From iOS 26 the back gesture covers the whole screen and competes with row swipes. */}
          <Screen
            name="History"
            component={HistoryScreen}
            options={{ fullScreenGestureEnabled: false }}
          />
          <Screen
            name="SavedSession"
            component={SavedSessionScreen}
            options={{ title: "Saved Session" }}
          />
        </Group>
        <Group screenOptions={getFormOptions} screenLayout={renderScreenLayout}>
          <Screen name="PlayerSettings" component={PlayerSettingsScreen} />
          <Screen
            name="LateArrivals"
            component={LateArrivalsScreen}
            options={{ title: "Late arrivals" }}
          />
          <Screen
            name="RegularSettings"
            component={RegularSettingsScreen}
            options={{ title: "Edit regular" }}
          />
        </Group>
        <Group screenOptions={SHEET_OPTIONS}>
          <Screen name="Players" component={PlayersScreen} />
          <Screen name="Courts" component={CourtsScreen} />
          <Screen name="Swap" component={SwapScreen} />
          <Screen name="PlayerFilter" component={PlayerFilterScreen} />
          <Screen name="RoundPicker" component={RoundPickerScreen} />
        </Group>
      </Navigator>
    </NavigationContainer>
  );
}
