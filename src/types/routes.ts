import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Place, ShootType } from '../api/generated';

export type MainTabParamList = {
  Forecast: undefined;
  /** `boardId` selects that board's filter. */
  MyShoots: { boardId: string } | undefined;
  SunScout: undefined;
  Tools: undefined;
  Settings: undefined;
};

/** The initial values of a new shoot. `start` and `end` are RFC 3339 instants. */
export interface ShootPrefill {
  place: Place;
  start: string;
  end: string;
  title?: string;
  shootType?: ShootType;
}

export type RootStackParamList = {
  SignIn: undefined;
  CreateAccount: undefined;
  ResetPassword: { email?: string } | undefined;
  LinkGoogle: { idToken: string; email: string };
  Onboarding: undefined;
  Main: NavigatorScreenParams<MainTabParamList> | undefined;
  /** `date` is a local date (YYYY-MM-DD) in the zone of `place`. */
  Day: { place: Place; date: string };
  LocationSearch: undefined;
  SavedLocations: { view?: 'list' | 'compare' } | undefined;
  Preferences: undefined;
  Appearance: undefined;
  Account: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
  Disclaimer: undefined;
  DataCredits: undefined;
  /** `reason` is the sentence that says what was refused. */
  Paywall: { reason?: string } | undefined;
  ShootEditor: { shootId?: string; prefill?: ShootPrefill; boardId?: string } | undefined;
  ShootDetail: { shootId: string };
  Categories: undefined;
  Boards: undefined;
  BoardDetail: { boardId: string };
  JoinBoard: { inviteCode?: string } | undefined;
  NotificationSettings: undefined;
  CalendarSync: undefined;
  Radar: undefined;
  Tide: undefined;
  Aurora: undefined;
  SeasonalPlanner: undefined;
  Assistant: undefined;
};

export type ScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
