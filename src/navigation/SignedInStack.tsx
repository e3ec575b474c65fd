import { AssistantScreen } from '../features/assistant';
import { AuroraScreen } from '../features/aurora';
import { ChangePasswordScreen } from '../features/auth';
import { BoardDetailScreen, BoardsScreen, JoinBoardScreen } from '../features/boards';
import { CalendarSyncScreen } from '../features/calendar';
import { CategoriesScreen } from '../features/categories';
import { DayScreen } from '../features/forecast';
import { LocationSearchScreen } from '../features/locations';
import { NotificationSettingsScreen } from '../features/notifications';
import { OnboardingScreen } from '../features/onboarding';
import { PaywallScreen } from '../features/paywall';
import { PreferencesScreen } from '../features/preferences';
import { RadarScreen } from '../features/radar';
import { SavedLocationsScreen } from '../features/savedLocations';
import { SeasonalPlannerScreen } from '../features/seasonal';
import {
  AccountScreen,
  AppearanceScreen,
  DataCreditsScreen,
  DeleteAccountScreen,
  DisclaimerScreen,
} from '../features/settings';
import { ShootDetailScreen, ShootEditorScreen } from '../features/shoots';
import { TideScreen } from '../features/tide';
import { useCurrentUser } from '../hooks/useCurrentUser';
import { BackgroundTasks } from './BackgroundTasks';
import { MainTabs } from './MainTabs';
import { RootStack } from './RootStack';

// A native iOS modal would cover sheets and toasts, so these screens only animate like one.
const modalOptions = { animation: 'slide_from_bottom' } as const;

// Metro evaluates a module on first use, so getComponent keeps unopened screens out of the launch.
export function SignedInStack() {
  const { onboarded } = useCurrentUser();
  return (
    <>
      <BackgroundTasks />
      <RootStack.Navigator screenOptions={{ headerShown: false }}>
        {onboarded ? (
          <>
            <RootStack.Screen name="Main" component={MainTabs} />
            <RootStack.Screen name="Day" getComponent={() => DayScreen} />
            <RootStack.Screen name="LocationSearch" getComponent={() => LocationSearchScreen} />
            <RootStack.Screen name="SavedLocations" getComponent={() => SavedLocationsScreen} />
            <RootStack.Screen name="ShootDetail" getComponent={() => ShootDetailScreen} />
            <RootStack.Screen
              name="ShootEditor"
              getComponent={() => ShootEditorScreen}
              options={modalOptions}
            />
            <RootStack.Screen name="Categories" getComponent={() => CategoriesScreen} />
            <RootStack.Screen name="Boards" getComponent={() => BoardsScreen} />
            <RootStack.Screen name="BoardDetail" getComponent={() => BoardDetailScreen} />
            <RootStack.Screen name="JoinBoard" getComponent={() => JoinBoardScreen} />
            <RootStack.Screen name="Assistant" getComponent={() => AssistantScreen} />
            <RootStack.Screen
              name="NotificationSettings"
              getComponent={() => NotificationSettingsScreen}
            />
            <RootStack.Screen name="CalendarSync" getComponent={() => CalendarSyncScreen} />
            <RootStack.Screen
              name="Radar"
              getComponent={() => RadarScreen}
              options={{ fullScreenGestureEnabled: false }}
            />
            <RootStack.Screen name="Aurora" getComponent={() => AuroraScreen} />
            <RootStack.Screen name="SeasonalPlanner" getComponent={() => SeasonalPlannerScreen} />
            <RootStack.Screen name="Tide" getComponent={() => TideScreen} />
            <RootStack.Screen name="Preferences" getComponent={() => PreferencesScreen} />
            <RootStack.Screen name="Appearance" getComponent={() => AppearanceScreen} />
            <RootStack.Screen name="Account" getComponent={() => AccountScreen} />
            <RootStack.Screen name="ChangePassword" getComponent={() => ChangePasswordScreen} />
            <RootStack.Screen name="DeleteAccount" getComponent={() => DeleteAccountScreen} />
            <RootStack.Screen name="DataCredits" getComponent={() => DataCreditsScreen} />
            <RootStack.Screen name="Disclaimer" getComponent={() => DisclaimerScreen} />
            <RootStack.Screen
              name="Paywall"
              getComponent={() => PaywallScreen}
              options={modalOptions}
            />
          </>
        ) : (
          <RootStack.Screen name="Onboarding" getComponent={() => OnboardingScreen} />
        )}
      </RootStack.Navigator>
    </>
  );
}
