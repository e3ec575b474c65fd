import { getTides } from '../../../api/generated';
import { buildTitle } from '../../../domain/shoots';
import { HOUR_MS } from '../../../domain/time';
import { useNow } from '../../../hooks/useNow';
import type { ScreenProps } from '../../../types/routes';
import { useTool } from '../../tools';
import type { PlanTide } from '../types';
import { TideView } from './TideScreen.view';

export function TideScreen({ navigation }: ScreenProps<'Tide'>) {
  const now = useNow();
  const tool = useTool('Tide', {
    fetchData: ({ lat, lon }, signal) => getTides({ lat, lon }, { signal }),
    refreshIntervalMs: HOUR_MS,
  });

  const planShoot: PlanTide = (kind, { start, end }) => {
    const { place } = tool.state;
    navigation.navigate('ShootEditor', {
      prefill: place && {
        place,
        title: buildTitle(`${kind} tide`, place.name),
        start: new Date(start).toISOString(),
        end: new Date(end).toISOString(),
      },
    });
  };

  return <TideView tool={tool} now={now} onPlan={planShoot} />;
}
