import { buildScoredForecast, LANDSCAPE_PROFILE } from '../../../../dev/fixtures/forecast';
import type { Preferences } from '../../../domain/scoring';
import { buildScorePreview } from '../scorePreview';

function scoreWithPreferences(changes: Partial<Preferences>) {
  const preferences = { ...LANDSCAPE_PROFILE.preferences, ...changes };
  return buildScoredForecast({ profile: { ...LANDSCAPE_PROFILE, preferences } });
}

test('with only rain weighted, each bar is 100 minus the rain probability', () => {
  const scored = scoreWithPreferences({
    weights: { light: 0, cloud: 0, rain: 10, wind: 0, temp: 0 },
  });

  const { bars } = buildScorePreview('Baker Beach', scored, String);

  expect(bars).toHaveLength(24);
  expect(bars.map(bar => bar.score)).toEqual(
    scored.days[0]!.hours.map(hour => 100 - hour.weather.precipProb!),
  );
});

test('only hours within the chosen time bands are highlighted', () => {
  const { bars } = buildScorePreview(
    'Baker Beach',
    scoreWithPreferences({ timeBands: ['evening'] }),
    String,
  );

  const highlightedHours = bars.flatMap((bar, hour) => (bar.highlighted ? [hour] : []));
  expect(highlightedHours).toEqual([16, 17, 18]);
});
