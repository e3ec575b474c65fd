import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { getErrorMessage } from '../../../api/errors';
import type { Place } from '../../../api/generated';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useNow } from '../../../hooks/useNow';
import { useScoredForecast } from '../../../hooks/useScoredForecast';
import type { PlaceForecast, PlanHandler } from '../types';

const EXPIRED_MESSAGE = 'The last forecast for this place has run out.';

export function usePlaceForecast(place: Place): PlaceForecast {
  const navigation = useNavigation();
  const now = useNow();
  const isOnline = useIsOnline();
  const { scored, forecast, isStale, error, refetch } = useScoredForecast(place);

  const planShoot = useCallback<PlanHandler>(
    (range, details) => {
      const start = new Date(range.start).toISOString();
      const end = new Date(range.end).toISOString();
      navigation.navigate('ShootEditor', { prefill: { place, start, end, ...details } });
    },
    [navigation, place],
  );

  const errorMessage = error ? getErrorMessage(error) : undefined;
  const state = { place, now, isOnline, errorMessage, onRefresh: refetch, onPlan: planShoot };
  if (!scored || !forecast) {
    return state;
  }
  if (scored.days.length === 0) {
    return { ...state, errorMessage: errorMessage ?? EXPIRED_MESSAGE };
  }
  const { fetchedAt, attributions } = forecast;
  return { ...state, forecast: { scored, fetchedAt, attributions, isStale } };
}
