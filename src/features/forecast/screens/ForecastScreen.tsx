import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { Place } from '../../../api/generated';
import { SkyStatusBar } from '../../../components/SkyStatusBar';
import { useLoadState } from '../../../hooks/useLoadState';
import { useSelectedPlace } from '../../../hooks/useSelectedPlace';
import { LocationPickerSheet, useSavePlace } from '../../locations';
import { FORECAST_TABS, ForecastTabBar } from '../components/ForecastTabBar';
import { NoPlaceView } from '../components/NoPlaceView';
import { usePlaceForecast } from '../hooks/usePlaceForecast';
import { useWeatherNotices } from '../hooks/useWeatherNotices';
import type { ForecastTab } from '../types';
import { ForecastView } from './ForecastScreen.view';

const Tabs = createBottomTabNavigator<Record<ForecastTab, undefined>>();

function renderTabBar({ state, navigation }: BottomTabBarProps) {
  return <ForecastTabBar selectedIndex={state.index} onSelect={tab => navigation.navigate(tab)} />;
}

export function ForecastScreen() {
  const navigation = useNavigation();
  const { place, locationId, selectPlace, isLoading, error, refetch } = useSelectedPlace();
  const loadState = useLoadState({ error, refetch });

  if (place) {
    return (
      <ForecastTabs place={place} isSaved={locationId !== undefined} onSelectPlace={selectPlace} />
    );
  }
  return (
    <NoPlaceView
      isLoading={isLoading}
      {...loadState}
      onSearch={() => navigation.navigate('LocationSearch')}
    />
  );
}

interface ForecastTabsProps {
  place: Place;
  isSaved: boolean;
  onSelectPlace: (place: Place) => void;
}

function ForecastTabs({ place, isSaved, onSelectPlace }: ForecastTabsProps) {
  const navigation = useNavigation();
  const state = usePlaceForecast(place);
  const notices = useWeatherNotices(place);
  const { savePlace, isSaving } = useSavePlace();
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  const viewProps = {
    state: { ...state, onRefresh: () => Promise.all([state.onRefresh(), notices.refetch()]) },
    noticeList: notices.data,
    hasNoticeError: notices.isError,
    isSaved,
    isSaving,
    onSave: () => savePlace(place),
    onOpenDay: (date: string) => navigation.navigate('Day', { place, date }),
    onOpenPicker: () => setIsPickerVisible(true),
    onOpenAssistant: () => navigation.navigate('Assistant'),
    onOpenRadar: () => navigation.navigate('Radar'),
    onOpenPreferences: () => navigation.navigate('Preferences'),
  };

  return (
    <>
      <SkyStatusBar />
      <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
        {FORECAST_TABS.map(({ name }) => (
          <Tabs.Screen key={name} name={name}>
            {() => <ForecastView tab={name} {...viewProps} />}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
      <LocationPickerSheet
        canManage
        visible={isPickerVisible}
        place={place}
        onSelect={onSelectPlace}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
