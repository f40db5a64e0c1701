import type { RouteProp } from "@react-navigation/native";
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack";

type SessionParams = { sessionId: string };
type PlayerFilterParams = SessionParams & { playerId?: string };
type RoundParams = SessionParams & { roundNumber: number };

/** The routes that render the `RoundHistory` component. */
type RoundHistoryRouteName = "RoundHistory" | "SavedSession";

export type RootStackParamList = {
  Home: undefined;
  Setup: undefined;
  Names: undefined;
  RegularSettings: { label: string };
  Round: undefined;
  Board: undefined;
  Courts: undefined;
  Swap: { court: number };
  Players: undefined;
  PlayerSettings: { playerId: string };
  LateArrivals: undefined;
  RoundHistory: PlayerFilterParams;
  PlayerFilter: PlayerFilterParams & { returnRouteName: RoundHistoryRouteName };
  RoundDetail: RoundParams;
  RoundPicker: RoundParams;
  Stats: SessionParams;
  History: undefined;
  SavedSession: PlayerFilterParams;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;
export type RootNavigation = NativeStackNavigationProp<RootStackParamList>;
export type RoundHistoryRoute = RouteProp<RootStackParamList, RoundHistoryRouteName>;

/** The stack of a resumed session: Round, with Home below it. */
export const ACTIVE_SESSION_ROUTES = [{ name: "Home" as const }, { name: "Round" as const }];
