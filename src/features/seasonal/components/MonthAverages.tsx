import { StatTile, TileGrid } from '../../../components/ui';
import { countDays } from '../../../domain/seasons';
import { DAY_MS, formatDuration } from '../../../domain/time';
import { formatPercent, formatPrecipitation } from '../../../domain/units';
import { useFormatters } from '../../../hooks/useFormatters';
import { convertPercentToDays, type MonthSummary } from '../monthMetrics';

const NO_DATA = { value: 'No data' };

function describeDaylight(daylightMs: number): string {
  if (daylightMs === 0) {
    return 'Polar night all month';
  }
  return daylightMs === DAY_MS ? 'Midnight sun all month' : 'On an average day';
}

export function MonthAverages({ summary }: { summary: MonthSummary }) {
  const { units, formatTemperature } = useFormatters();
  const { clearDayPercent, rainDayPercent, dailyPrecip, tempLow, tempHigh, daylightMs } = summary;
  const dayCount = countDays(summary);

  const clearDays = clearDayPercent !== null && {
    value: formatPercent(clearDayPercent),
    detail: `${convertPercentToDays(clearDayPercent, summary)} of ${dayCount} days`,
  };
  const rainDays = rainDayPercent !== null &&
    dailyPrecip !== null && {
      value: String(convertPercentToDays(rainDayPercent, summary)),
      detail: `Total ${formatPrecipitation(dailyPrecip * dayCount, units)}`,
    };
  const temperature = tempLow !== null &&
    tempHigh !== null && {
      value: `${formatTemperature(tempLow)} to ${formatTemperature(tempHigh)}`,
      detail: 'Typical low and high',
    };

  return (
    <TileGrid>
      <StatTile label="Clear days" {...(clearDays || NO_DATA)} />
      <StatTile label="Rain days" {...(rainDays || NO_DATA)} />
      <StatTile label="Temperature" {...(temperature || NO_DATA)} />
      <StatTile
        label="Daylight"
        value={formatDuration(daylightMs)}
        detail={describeDaylight(daylightMs)}
      />
    </TileGrid>
  );
}
