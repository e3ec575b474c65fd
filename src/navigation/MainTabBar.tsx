import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Scan from 'lucide-react-native/icons/scan';
import Settings from 'lucide-react-native/icons/settings';
import Sunset from 'lucide-react-native/icons/sunset';
import { useWindowDimensions } from 'react-native';
import styled, { ThemeProvider, useTheme } from 'styled-components/native';
import { Icon, Text, Touchable, type IconComponent } from '../components/ui';
import { themes } from '../theme';
import type { MainTabParamList } from '../types/routes';

/** The width at which the labels fit at the default text size. */
const MIN_BAR_WIDTH = 330;

type TabName = keyof MainTabParamList;

const tabs: Record<TabName, { label: string; icon: IconComponent }> = {
  Forecast: { label: 'Forecast', icon: Sunset },
  MyShoots: { label: 'My Shoots', icon: CalendarDays },
  SunScout: { label: 'SunScout', icon: Scan },
  Tools: { label: 'Tools', icon: LayoutGrid },
  Settings: { label: 'Settings', icon: Settings },
};

const Bar = styled.View<{ $bottomInset: number; $hasBorder: boolean }>`
  flex-direction: row;
  padding-bottom: ${({ $bottomInset }) => $bottomInset}px;
  border-top-width: ${({ $hasBorder }) => ($hasBorder ? 1 : 0)}px;
  border-top-color: ${({ theme }) => theme.colors.border};
  background-color: ${({ theme }) => theme.colors.surface};
`;

const Tab = styled(Touchable)`
  flex: 1;
  align-items: center;
  gap: 2px;
  padding: ${({ theme }) => theme.spacing.sm}px 0;
`;

/** Marks the selected tab in a monochrome theme, where its colour barely differs. */
const Indicator = styled.View`
  position: absolute;
  top: 0;
  width: 24px;
  height: 3px;
  border-radius: ${({ theme }) => theme.radii.pill}px;
  background-color: ${({ theme }) => theme.colors.primary};
`;

export function MainTabBar({ state, navigation, insets }: BottomTabBarProps) {
  const theme = useTheme();
  // One limit for all labels, which would otherwise each shrink to a different size.
  const maxFontScale = Math.max(1, useWindowDimensions().width / MIN_BAR_WIDTH);
  const selectedTab = state.routeNames[state.index];
  const barTheme = selectedTab === 'SunScout' && !theme.isDark ? themes.dark : theme;
  const isMonochrome = theme.userColorOverride !== undefined;
  // The Forecast tab docks its own bar, with the border, on top of this one.
  const hasBorder = selectedTab !== 'Forecast';
  return (
    <ThemeProvider theme={barTheme}>
      <Bar role="tablist" $hasBorder={hasBorder} $bottomInset={insets.bottom}>
        {state.routes.map((route, index) => {
          const { label, icon } = tabs[route.name as TabName];
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'textMuted';
          const openTab = () => {
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            navigation.navigate(route.name);
          };
          return (
            <Tab key={route.key} role="tab" aria-selected={isSelected} onPress={openTab}>
              {isSelected && isMonochrome && <Indicator />}
              <Icon icon={icon} size={24} fixed color={color} />
              <Text
                variant="caption"
                weight="semibold"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={maxFontScale}
              >
                {label}
              </Text>
            </Tab>
          );
        })}
      </Bar>
    </ThemeProvider>
  );
}
