import { useTheme } from 'styled-components/native';
import type { Forecast, KpForecast, Place } from '../../../api/generated';
import { Screen, Skeleton, SkeletonBlock } from '../../../components/ui';
import type { TimeRange } from '../../../domain/time';
import { TileGridSkeleton, type Tool, ToolFrame } from '../../tools';
import { AuroraHeader, HeaderDetail } from '../components/AuroraHeader';
import { AuroraOutlook } from '../components/AuroraOutlook';

interface AuroraViewProps {
  tool: Tool<KpForecast>;
  now: number;
  /** Without it, the rating says that the cloud cover is unknown. */
  weather?: Forecast;
  isWeatherLoading: boolean;
  onPlan: (place: Place, window: TimeRange) => void;
}

export function AuroraView({ tool, now, weather, isWeatherLoading, onPlan }: AuroraViewProps) {
  const { radii } = useTheme();
  const loading = (
    <Screen
      header={
        <AuroraHeader tool={tool} headline="Checking…">
          <HeaderDetail>Activity, cloud, darkness and the moon</HeaderDetail>
        </AuroraHeader>
      }
    >
      <Skeleton label="Loading the aurora forecast">
        <TileGridSkeleton />
        <SkeletonBlock height={234} radius={radii.card} />
      </Skeleton>
    </Screen>
  );

  return (
    <ToolFrame tool={tool} loading={loading}>
      {({ place, data }) =>
        isWeatherLoading ? (
          loading
        ) : (
          <AuroraOutlook
            tool={tool}
            place={place}
            now={now}
            kpForecast={data}
            weather={weather}
            onPlan={window => onPlan(place, window)}
          />
        )
      }
    </ToolFrame>
  );
}
