import Mountain from 'lucide-react-native/icons/mountain';
import type { TideReport } from '../../../api/generated';
import { Card, Column, EmptyState, Skeleton, SkeletonBlock } from '../../../components/ui';
import { useFormatters } from '../../../hooks/useFormatters';
import { type Tool, ToolFrame, ToolPage } from '../../tools';
import { PLOT_HEIGHT } from '../components/TideCurve';
import { TidePage } from '../components/TidePage';
import type { PlanTide } from '../types';

const MAX_COAST_DISTANCE_METRES = 100_000;

interface TideViewProps {
  tool: Tool<TideReport>;
  now: number;
  onPlan: PlanTide;
}

export function TideView({ tool, now, onPlan }: TideViewProps) {
  return (
    <ToolFrame tool={tool} loading={<LoadingPage tool={tool} />}>
      {({ place, data }) =>
        data.supported ? (
          <TidePage
            key={`${place.lat},${place.lon}`}
            tool={tool}
            place={place}
            report={data}
            now={now}
            onPlan={onPlan}
          />
        ) : (
          <UnsupportedPage tool={tool} />
        )
      }
    </ToolFrame>
  );
}

function UnsupportedPage({ tool }: { tool: Tool }) {
  const { formatDistance } = useFormatters();
  return (
    <ToolPage tool={tool}>
      <EmptyState
        icon={Mountain}
        sky="day"
        title="Tide not supported here"
        message={`There is no ocean coast within ${formatDistance(MAX_COAST_DISTANCE_METRES)}.`}
        action={{ label: 'Choose a coastal place', onPress: tool.onOpenPicker }}
      />
    </ToolPage>
  );
}

function LoadingPage({ tool }: { tool: Tool }) {
  return (
    <ToolPage tool={tool}>
      <Skeleton label="Loading the tides">
        <SkeletonBlock width="60%" height={12} />
        <Card>
          <Column gap="lg">
            <SkeletonBlock height={28} />
            <SkeletonBlock width="55%" height={48} />
            <SkeletonBlock height={PLOT_HEIGHT} />
            <SkeletonBlock height={32} />
          </Column>
        </Card>
        <SkeletonBlock width="25%" height={20} />
        <SkeletonBlock height={180} radius={16} />
      </Skeleton>
    </ToolPage>
  );
}
