import CloudRain from 'lucide-react-native/icons/cloud-rain';
import { useDeferredValue } from 'react';
import { Banner } from '../../../components/ui';
import { useFormatters } from '../../../hooks/useFormatters';
import type { LoadedForecast, PlanHandler } from '../types';
import { isAstro } from '../utils/dayText';
import { describeRain } from '../utils/hourText';
import { Footnote } from './Footnote';
import { HourTable } from './HourTable';
import { MilkyWayCard } from './MilkyWayCard';
import { NightCard } from './NightCard';

const ROW_COUNT = 48;
/** Fills the screen on the first render. The other rows follow in a background render. */
const INITIAL_ROW_COUNT = 10;

interface HourlyTabProps {
  forecast: LoadedForecast;
  now: number;
  /** Says why official notices may be missing. */
  noticeFootnote?: string;
  onPlan: PlanHandler;
  onOpenRadar: () => void;
}

export function HourlyTab({ forecast, now, noticeFootnote, onPlan, onOpenRadar }: HourlyTabProps) {
  const { scored } = forecast;
  const { clock } = useFormatters(scored.location.timezone);
  const rainMessage = describeRain(scored.upcomingHours, now, clock);
  const rowCount = useDeferredValue(ROW_COUNT, INITIAL_ROW_COUNT);
  const [today] = scored.days;

  return (
    <>
      {rainMessage && (
        <Banner
          icon={CloudRain}
          tone={forecast.isStale ? 'neutral' : 'primary'}
          message={rainMessage}
          action={{ label: 'Radar', onPress: onOpenRadar }}
        />
      )}
      {isAstro(scored) && today && (
        <>
          <NightCard title="Tonight" location={scored.location} localDate={today.localDate} />
          <MilkyWayCard forecast={forecast} now={now} onPlan={onPlan} />
        </>
      )}
      <HourTable
        forecast={forecast}
        hours={scored.upcomingHours.slice(0, rowCount)}
        now={now}
        onPlan={onPlan}
      />
      {noticeFootnote && <Footnote>{noticeFootnote}</Footnote>}
    </>
  );
}
