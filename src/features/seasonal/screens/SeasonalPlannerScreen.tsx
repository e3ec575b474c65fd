import { useState } from 'react';
import { getClimate } from '../../../api/generated';
import { DAY_MS } from '../../../domain/time';
import { useNow } from '../../../hooks/useNow';
import { useTool } from '../../tools';
import type { MetricName } from '../monthMetrics';
import { SeasonalPlannerView } from './SeasonalPlannerScreen.view';

export function SeasonalPlannerScreen() {
  const now = useNow();
  const tool = useTool('SeasonalPlanner', {
    fetchData: ({ lat, lon }, signal) => getClimate({ lat, lon }, { signal }),
    refreshIntervalMs: DAY_MS,
  });
  const [metricName, setMetricName] = useState<MetricName>('clear');
  const [selectedMonth, setSelectedMonth] = useState<number>();

  return (
    <SeasonalPlannerView
      tool={tool}
      now={now}
      metricName={metricName}
      selectedMonth={selectedMonth}
      onSelectMetric={setMetricName}
      onSelectMonth={setSelectedMonth}
    />
  );
}
