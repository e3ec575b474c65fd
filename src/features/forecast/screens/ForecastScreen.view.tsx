import Bookmark from 'lucide-react-native/icons/bookmark';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { WeatherNoticeList } from '../../../api/generated';
import { Banner } from '../../../components/ui';
import { getLightPhaseAt } from '../../../domain/astronomy';
import { ForecastPage } from '../components/ForecastPage';
import { HomeHeader, type HomeHeaderActions } from '../components/HomeHeader';
import { HourlyTab } from '../components/HourlyTab';
import { MonthTab } from '../components/MonthTab';
import { WeatherNotices } from '../components/WeatherNotices';
import { WeekTab } from '../components/WeekTab';
import type { ForecastTab, LoadedForecast, PlaceForecast } from '../types';
import { getSkyName } from '../utils/weatherAppearance';

interface ForecastViewProps extends HomeHeaderActions {
  tab: ForecastTab;
  state: PlaceForecast;
  noticeList?: WeatherNoticeList;
  hasNoticeError: boolean;
  isSaved: boolean;
  isSaving: boolean;
  onSave: () => void;
  onOpenDay: (localDate: string) => void;
  onOpenRadar: () => void;
}

function getNoticeFootnote(noticeList: WeatherNoticeList | undefined, hasError: boolean) {
  if (noticeList?.covered === false) {
    return 'Official weather notices are not available for this region.';
  }
  return hasError ? 'Couldn’t check for official weather notices.' : undefined;
}

export function ForecastView({
  tab,
  state,
  noticeList,
  hasNoticeError,
  isSaved,
  isSaving,
  onSave,
  onOpenDay,
  onOpenRadar,
  ...headerActions
}: ForecastViewProps) {
  const { place, now, onPlan } = state;
  const insets = useSafeAreaInsets();
  const sky = getSkyName(getLightPhaseAt(place, now), state.forecast?.scored.currentHour?.weather);
  const isHeaderCompact = tab === 'Month' && state.forecast !== undefined;

  function renderTab(forecast: LoadedForecast) {
    const tabProps = { forecast, now, onPlan };
    switch (tab) {
      case 'Hourly':
        return (
          <HourlyTab
            {...tabProps}
            noticeFootnote={getNoticeFootnote(noticeList, hasNoticeError)}
            onOpenRadar={onOpenRadar}
          />
        );
      case 'Week':
        return <WeekTab {...tabProps} onOpenDay={onOpenDay} />;
      case 'Month':
        return <MonthTab {...tabProps} onOpenDay={onOpenDay} />;
    }
  }

  return (
    <ForecastPage
      state={state}
      sky={sky}
      topInset={insets.top}
      header={<HomeHeader state={state} sky={sky} compact={isHeaderCompact} {...headerActions} />}
      banner={
        <>
          {tab === 'Hourly' && noticeList && (
            <WeatherNotices noticeList={noticeList} timezone={place.timezone} now={now} />
          )}
          {!isSaved && (
            <Banner
              icon={Bookmark}
              message="This place isn’t saved"
              action={{ label: 'Save', disabled: isSaving, onPress: onSave }}
            />
          )}
        </>
      }
    >
      {renderTab}
    </ForecastPage>
  );
}
