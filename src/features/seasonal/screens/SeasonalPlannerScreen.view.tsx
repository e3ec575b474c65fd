import { useTheme } from 'styled-components/native';
import type { Climate } from '../../../api/generated';
import { Skeleton, SkeletonBlock } from '../../../components/ui';
import { TileGridSkeleton, type Tool, ToolFrame, ToolPage } from '../../tools';
import { SeasonalOutlook, type SeasonalSelection } from '../components/SeasonalOutlook';

interface SeasonalPlannerViewProps extends SeasonalSelection {
  tool: Tool<Climate>;
  now: number;
}

export function SeasonalPlannerView({ tool, ...outlookProps }: SeasonalPlannerViewProps) {
  const { radii } = useTheme();
  const loading = (
    <ToolPage tool={tool} subtitle="Reading ten years of weather…">
      <Skeleton label="Loading monthly averages">
        <SkeletonBlock height={272} radius={radii.card} />
        <SkeletonBlock width="40%" height={30} />
        <TileGridSkeleton />
      </Skeleton>
    </ToolPage>
  );

  return (
    <ToolFrame tool={tool} loading={loading}>
      {({ place, data }) => (
        <ToolPage tool={tool} subtitle={`Averages from ${data.firstYear} to ${data.lastYear}`}>
          <SeasonalOutlook place={place} climate={data} {...outlookProps} />
        </ToolPage>
      )}
    </ToolFrame>
  );
}
