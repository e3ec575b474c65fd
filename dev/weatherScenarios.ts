/** The scenarios of the dev server's POST /dev/weather. */
export const weatherScenarios = [
  'generated',
  'fine',
  'clear',
  'rain',
  'wind',
  'fog',
  'storm',
  'outage',
] as const;

export type WeatherScenario = (typeof weatherScenarios)[number];
