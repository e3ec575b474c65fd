import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Forecast, KpForecast, Place } from '../../../api/generated';
import { FontScaleLimit } from '../../../components/FontScaleLimit';
import {
  Attribution,
  Badge,
  Button,
  Card,
  Column,
  ListGroup,
  Row,
  Screen,
  SectionTitle,
  StatTile,
  Text,
  TileGrid,
} from '../../../components/ui';
import { findKpAt, formatKp, getAuroraNight, getTonightDate } from '../../../domain/aurora';
import {
  addDays,
  formatAge,
  formatUpdatedAgo,
  isStale,
  type TimeRange,
} from '../../../domain/time';
import { useFormatters } from '../../../hooks/useFormatters';
import { RefreshFailureBanner, type Tool } from '../../tools';
import {
  describeCloud,
  describeDarkness,
  describeLimit,
  describeMoon,
  describeRequiredKp,
  describeView,
  getChanceLabel,
} from '../nightText';
import { AuroraHeader, HeaderDetail } from './AuroraHeader';
import { KpChart } from './KpChart';
import { NightRow } from './NightRow';

/** On a shorter screen, the header and a pinned button would leave little room to scroll. */
const MIN_PINNED_BUTTON_HEIGHT = 700;

interface AuroraOutlookProps {
  tool: Tool;
  place: Place;
  now: number;
  kpForecast: KpForecast;
  weather?: Forecast;
  onPlan: (window: TimeRange) => void;
}

export function AuroraOutlook({
  tool,
  place,
  now,
  kpForecast,
  weather,
  onPlan,
}: AuroraOutlookProps) {
  const { intervals, observedUntil } = kpForecast;
  const { clock, formatTimeRange, formatZoneLabel } = useFormatters(place.timezone);
  const { tonight, laterNights } = useMemo(() => {
    const inputs = {
      location: place,
      now,
      kpIntervals: intervals,
      weatherHours: weather?.hours ?? [],
    };
    const localDate = getTonightDate(place, now);
    return {
      tonight: getAuroraNight(inputs, localDate),
      laterNights: [1, 2].map(dayCount => getAuroraNight(inputs, addDays(localDate, dayCount))),
    };
  }, [place, now, intervals, weather]);
  const moon = useMemo(() => describeMoon(place, tonight, clock), [place, tonight, clock]);

  const { window, bestHour } = tonight;
  const limit = describeLimit(tonight);
  const cloud = describeCloud(tonight, clock);
  const zoneLabel = formatZoneLabel(now);
  const isKpStale = isStale(observedUntil, now);
  const isWeatherStale = weather !== undefined && isStale(weather.fetchedAt, now);
  const sources = [...kpForecast.attributions, ...(weather?.attributions ?? [])];
  const { height, fontScale } = useWindowDimensions();
  const isButtonPinned = height / fontScale >= MIN_PINNED_BUTTON_HEIGHT;
  const planButton = window && <Button label="Plan tonight" onPress={() => onPlan(window)} />;

  return (
    <Screen
      header={
        <AuroraHeader
          tool={tool}
          headline={getChanceLabel(tonight)}
          chance={bestHour?.chance}
          isBright={!tonight.darkness}
        >
          {window && bestHour && (
            <HeaderDetail>{`Best ${formatTimeRange(window)}, ${describeView(place, bestHour.view)}`}</HeaderDetail>
          )}
          {limit ? <HeaderDetail>{limit}</HeaderDetail> : null}
        </AuroraHeader>
      }
      footer={isButtonPinned && planButton}
      refreshing={tool.isRefreshing}
      onRefresh={tool.onRefresh}
    >
      <RefreshFailureBanner tool={tool} />
      {!isButtonPinned && planButton}
      <TileGrid>
        <StatTile
          label="Kp now"
          value={formatKp(findKpAt(intervals, now))}
          detail={describeRequiredKp(place)}
          muted={isKpStale}
        />
        <StatTile
          label="Cloud tonight"
          value={cloud.value}
          detail={isWeatherStale ? formatUpdatedAgo(weather.fetchedAt, now) : cloud.detail}
          muted={isWeatherStale}
        />
        <StatTile label="Darkness" {...describeDarkness(tonight, clock)} />
        <StatTile label="Moon" {...moon} />
      </TileGrid>
      <Card>
        <Column gap="lg">
          <Row wrap gap="sm" justify="space-between">
            <Text role="heading" variant="heading">
              3-day Kp forecast
            </Text>
            <FontScaleLimit>
              <Badge
                label={`Measured ${formatAge(observedUntil, now)}`}
                tone={isKpStale ? 'warning' : 'neutral'}
              />
            </FontScaleLimit>
          </Row>
          <KpChart location={place} now={now} intervals={intervals} muted={isKpStale} />
        </Column>
      </Card>
      <SectionTitle title="Next nights" />
      <ListGroup>
        {laterNights.map(night => (
          <NightRow key={night.localDate} night={night} clock={clock} onPlan={onPlan} />
        ))}
      </ListGroup>
      {zoneLabel ? (
        <Text variant="caption" color="textMuted" align="center">
          {zoneLabel}
        </Text>
      ) : null}
      <Attribution sources={[...new Map(sources.map(source => [source.text, source])).values()]} />
    </Screen>
  );
}
