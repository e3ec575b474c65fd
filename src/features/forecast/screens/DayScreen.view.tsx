import CircleChevronLeft from 'lucide-react-native/icons/circle-chevron-left';
import CircleChevronRight from 'lucide-react-native/icons/circle-chevron-right';
import Info from 'lucide-react-native/icons/info';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Banner,
  Column,
  IconButton,
  Row,
  ScreenHeader,
  SectionTitle,
  Text,
  useIsStacked,
} from '../../../components/ui';
import { addDays, formatDate } from '../../../domain/time';
import { useFormatters } from '../../../hooks/useFormatters';
import { ForecastCaption } from '../components/ForecastCaption';
import { ForecastPage } from '../components/ForecastPage';
import { HeaderSky } from '../components/ForecastPage.styles';
import { Hero } from '../components/Hero';
import { HourTable } from '../components/HourTable';
import { LightSchedule } from '../components/LightSchedule';
import { LightSummary } from '../components/LightSummary';
import { NightCard } from '../components/NightCard';
import type { LoadedForecast, PlaceForecast } from '../types';
import { getDayHeadline, isAstro } from '../utils/dayText';
import { getSkyName } from '../utils/weatherAppearance';
import { DateBar, NavigationBar } from './DayScreen.styles';

const DAY_STEPS = [
  { dayCount: -1, label: 'Previous day', icon: CircleChevronLeft },
  { dayCount: 1, label: 'Next day', icon: CircleChevronRight },
];

interface DayViewProps {
  state: PlaceForecast;
  localDate: string;
  onChangeDate: (localDate: string) => void;
  onBack: () => void;
}

export function DayView({ state, localDate, onChangeDate, onBack }: DayViewProps) {
  const { place, now, onPlan } = state;
  const insets = useSafeAreaInsets();
  const isStacked = useIsStacked();
  const { clock } = useFormatters(place.timezone);
  const findDay = (date: string) =>
    state.forecast?.scored.days.find(candidate => candidate.localDate === date);
  const day = findDay(localDate);
  const sky = getSkyName(day?.peakHour?.phase ?? 'day', day?.peakHour?.weather);

  const header = (
    <>
      <HeaderSky sky={sky}>
        <DateBar>
          <Row>
            <Column flex>
              <Text
                role="heading"
                variant="title"
                color="onSky"
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {formatDate(localDate, isStacked ? 'medium' : 'long')}
              </Text>
            </Column>
            {DAY_STEPS.map(({ dayCount, label, icon }) => {
              const date = addDays(localDate, dayCount);
              return (
                <IconButton
                  key={label}
                  icon={icon}
                  label={label}
                  color="onSky"
                  disabled={!findDay(date)}
                  onPress={() => onChangeDate(date)}
                />
              );
            })}
          </Row>
          <ForecastCaption state={state} />
        </DateBar>
        {day && (
          <Hero
            score={day.score}
            caption={day.score === null ? 'No data' : 'Best score'}
            muted={state.forecast?.isStale || day.isLowConfidence}
            headline={getDayHeadline(day, clock)}
            onPlan={onPlan}
          />
        )}
      </HeaderSky>
      <LightSummary location={place} localDate={localDate} now={now} />
    </>
  );

  function renderDay(forecast: LoadedForecast) {
    const remainingHours = day?.hours.filter(hour => hour.end > now) ?? [];
    return (
      <>
        {!day && <Banner tone="neutral" icon={Info} message="This day is outside the forecast." />}
        {day?.isLowConfidence && (
          <Banner
            tone="neutral"
            icon={Info}
            message="This far ahead the weather is only a trend. Sun and moon times are exact."
          />
        )}
        {isAstro(forecast.scored) && (
          <NightCard
            title={`Night of ${formatDate(localDate)}`}
            location={place}
            localDate={localDate}
          />
        )}
        <HourTable forecast={forecast} hours={remainingHours} now={now} onPlan={onPlan} />
        <SectionTitle title="Sun and moon" />
        <LightSchedule location={place} localDate={localDate} />
      </>
    );
  }

  return (
    <Column flex>
      <NavigationBar $sky={sky}>
        <ScreenHeader onSky title={place.name} onBack={onBack} />
      </NavigationBar>
      <ForecastPage state={state} sky={sky} header={header} bottomInset={insets.bottom}>
        {renderDay}
      </ForecastPage>
    </Column>
  );
}
