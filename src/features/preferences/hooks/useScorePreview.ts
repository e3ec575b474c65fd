import { useForecast } from '../../../hooks/useForecast';
import { useFormatters } from '../../../hooks/useFormatters';
import { useNow } from '../../../hooks/useNow';
import { useSelectedPlace } from '../../../hooks/useSelectedPlace';
import { getScoredForecast } from '../../../utils/scoredForecastCache';
import type { PreferenceDraft } from '../draft';
import { buildEmptyPreview, buildScorePreview, type ScorePreview } from '../scorePreview';

/** Scores today at the selected place with the unsaved `draft`. */
export function useScorePreview({
  shootType,
  values,
  weightsError,
}: PreferenceDraft): ScorePreview {
  const now = useNow();
  const { place } = useSelectedPlace();
  const { data: forecast, error } = useForecast(place);
  const { formatHour } = useFormatters(place?.timezone);

  if (!place) {
    return buildEmptyPreview('Pick a place in Forecast to preview them.');
  }
  if (!forecast) {
    return buildEmptyPreview(error ? 'Couldn’t load the forecast.' : 'Loading the forecast…');
  }
  if (weightsError) {
    return buildEmptyPreview('Nothing to score while every slider is at 0.');
  }
  const scored = getScoredForecast(place, forecast, { shootType, preferences: values }, now);
  return buildScorePreview(place.name, scored, formatHour);
}
