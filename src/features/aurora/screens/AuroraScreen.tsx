import { getKpForecast, type Place } from '../../../api/generated';
import { SkyStatusBar } from '../../../components/SkyStatusBar';
import { buildTitle } from '../../../domain/shoots';
import { MINUTE_MS, type TimeRange } from '../../../domain/time';
import { useForecast } from '../../../hooks/useForecast';
import { useNow } from '../../../hooks/useNow';
import type { ScreenProps } from '../../../types/routes';
import { useTool } from '../../tools';
import { AuroraView } from './AuroraScreen.view';

export function AuroraScreen({ navigation }: ScreenProps<'Aurora'>) {
  const now = useNow();
  const tool = useTool('Aurora', {
    fetchData: (_place, signal) => getKpForecast({ signal }),
    refreshIntervalMs: 10 * MINUTE_MS,
  });
  const { status, place } = tool.state;
  const weather = useForecast(place);

  function refreshForecasts() {
    tool.onRefresh();
    if (place) {
      void weather.refetch();
    }
  }

  function planShoot(shootPlace: Place, window: TimeRange) {
    navigation.navigate('ShootEditor', {
      prefill: {
        place: shootPlace,
        start: new Date(window.start).toISOString(),
        end: new Date(window.end).toISOString(),
        title: buildTitle('Aurora', shootPlace.name),
        shootType: 'astro',
      },
    });
  }

  return (
    <>
      {(status === 'loading' || status === 'loaded') && <SkyStatusBar />}
      <AuroraView
        tool={{ ...tool, onRefresh: refreshForecasts }}
        now={now}
        weather={weather.data}
        isWeatherLoading={weather.isLoading && !weather.isFetched}
        onPlan={planShoot}
      />
    </>
  );
}
