import Radar from 'lucide-react-native/icons/radar';
import type { RadarReport } from '../../../api/generated';
import { EmptyState } from '../../../components/ui';
import { type Tool, ToolFrame, ToolPage } from '../../tools';
import { RadarPlayer } from '../components/RadarPlayer';
import { RadarSkeleton } from '../components/RadarSkeleton';

interface RadarViewProps {
  /** The tile addresses of its data are absolute. */
  tool: Tool<RadarReport>;
  now: number;
}

export function RadarView({ tool, now }: RadarViewProps) {
  return (
    <ToolFrame tool={tool} loading={<RadarSkeleton tool={tool} />}>
      {({ place, data }) =>
        data.frames.length > 0 ? (
          <RadarPlayer
            key={`${place.lat},${place.lon}`}
            tool={tool}
            place={place}
            report={data}
            now={now}
          />
        ) : (
          <ToolPage tool={tool}>
            <EmptyState
              icon={Radar}
              sky="overcast"
              title="Radar not available here"
              message="This place is outside radar coverage. The hourly forecast still shows its chance of rain."
              action={{ label: 'Choose another place', onPress: tool.onOpenPicker }}
            />
          </ToolPage>
        )
      }
    </ToolFrame>
  );
}
