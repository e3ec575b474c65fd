import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { Meta, StoryObj } from '@storybook/react-native';
import { Screen } from '../components/ui';
import type { MainTabParamList } from '../types/routes';
import { MainTabBar } from './MainTabBar';

const TAB_NAMES = ['Forecast', 'MyShoots', 'SunScout', 'Tools', 'Settings'] as const;

const Tabs = createBottomTabNavigator<MainTabParamList>();

const renderTabBar = (props: BottomTabBarProps) => <MainTabBar {...props} />;

function EmptyTabs({ selectedTab }: { selectedTab: keyof MainTabParamList }) {
  return (
    <Tabs.Navigator
      initialRouteName={selectedTab}
      screenOptions={{ headerShown: false }}
      tabBar={renderTabBar}
    >
      {TAB_NAMES.map(name => (
        <Tabs.Screen key={name} name={name}>
          {() => <Screen />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}

export default { title: 'Components/Main tab bar' } satisfies Meta;

export const MyShoots: StoryObj = { render: () => <EmptyTabs selectedTab="MyShoots" /> };

export const SunScout: StoryObj = { render: () => <EmptyTabs selectedTab="SunScout" /> };
