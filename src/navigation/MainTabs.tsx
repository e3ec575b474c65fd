import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { ForecastScreen } from '../features/forecast';
import { useNotificationNavigation } from '../features/notifications';
import { SunScoutScreen } from '../features/scout';
import { SettingsScreen } from '../features/settings';
import { MyShootsScreen } from '../features/shoots';
import { ToolsScreen } from '../features/tools';
import type { MainTabParamList } from '../types/routes';
import { usePendingInviteNavigation } from './inviteLinks';
import { MainTabBar } from './MainTabBar';

const Tabs = createBottomTabNavigator<MainTabParamList>();

function renderTabBar(props: BottomTabBarProps) {
  return <MainTabBar {...props} />;
}

export function MainTabs() {
  usePendingInviteNavigation();
  useNotificationNavigation();
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
      <Tabs.Screen name="Forecast" component={ForecastScreen} />
      <Tabs.Screen name="MyShoots" getComponent={() => MyShootsScreen} />
      <Tabs.Screen name="SunScout" getComponent={() => SunScoutScreen} />
      <Tabs.Screen name="Tools" getComponent={() => ToolsScreen} />
      <Tabs.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tabs.Navigator>
  );
}
