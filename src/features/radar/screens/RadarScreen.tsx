import { getRadar, type Place, type RadarReport } from '../../../api/generated';
import { MINUTE_MS } from '../../../domain/time';
import { useNow } from '../../../hooks/useNow';
import { useServices } from '../../../services';
import { useTool } from '../../tools';
import { RadarView } from './RadarScreen.view';

const REFRESH_INTERVAL_MS = 3 * MINUTE_MS;

export function RadarScreen() {
  const { apiUrl } = useServices();

  async function fetchData({ lat, lon }: Place, signal: AbortSignal): Promise<RadarReport> {
    const report = await getRadar({ lat, lon }, { signal });
    const frames = report.frames.map(frame => ({ ...frame, tileUrl: apiUrl + frame.tileUrl }));
    return { ...report, frames };
  }

  const tool = useTool('Radar', { fetchData, refreshIntervalMs: REFRESH_INTERVAL_MS });
  return <RadarView tool={tool} now={useNow()} />;
}
