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

export function SignedInStack() {
  const { onboarded } = useCurrentUser();
  return (
    <>
      <BackgroundTasks />
      <RootStack.Navigator screenOptions={{ headerShown: false }}>
        {onboarded ? (
          <>
            <RootStack.Screen name="Main" component={MainTabs} />
            <RootStack.Screen name="Day" component={DayScreen} />
            <RootStack.Screen name="LocationSearch" component={LocationSearchScreen} />
            <RootStack.Screen name="SavedLocations" component={SavedLocationsScreen} />
            <RootStack.Screen name="ShootDetail" component={ShootDetailScreen} />
            <RootStack.Screen
              name="ShootEditor"
              component={ShootEditorScreen}
              options={modalOptions}
            />
            <RootStack.Screen name="Categories" component={CategoriesScreen} />
            <RootStack.Screen name="Boards" component={BoardsScreen} />
            <RootStack.Screen name="BoardDetail" component={BoardDetailScreen} />
            <RootStack.Screen name="JoinBoard" component={JoinBoardScreen} />
            <RootStack.Screen name="Assistant" component={AssistantScreen} />
            <RootStack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
            <RootStack.Screen name="CalendarSync" component={CalendarSyncScreen} />
            <RootStack.Screen
              name="Radar"
              component={RadarScreen}
              options={{ fullScreenGestureEnabled: false }}
            />
            <RootStack.Screen name="Aurora" component={AuroraScreen} />
            <RootStack.Screen name="SeasonalPlanner" component={SeasonalPlannerScreen} />
            <RootStack.Screen name="Tide" component={TideScreen} />
            <RootStack.Screen name="Preferences" component={PreferencesScreen} />
            <RootStack.Screen name="Appearance" component={AppearanceScreen} />
            <RootStack.Screen name="Account" component={AccountScreen} />
            <RootStack.Screen name="ChangePassword" component={ChangePasswordScreen} />
            <RootStack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
            <RootStack.Screen name="DataCredits" component={DataCreditsScreen} />
            <RootStack.Screen name="Disclaimer" component={DisclaimerScreen} />
            <RootStack.Screen name="Paywall" component={PaywallScreen} options={modalOptions} />
          </>
        ) : (
          <RootStack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </RootStack.Navigator>
    </>
  );
}
