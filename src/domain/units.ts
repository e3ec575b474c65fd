export type Units = 'metric' | 'imperial';

const MISSING_VALUE = '–';
const METRES_PER_MILE = 1609.344;
const METRES_PER_FOOT = 0.3048;
const MILLIMETRES_PER_INCH = 25.4;

export function getWindUnit(units: Units): string {
  return units === 'metric' ? 'km/h' : 'mph';
}

export function getTemperatureUnit(units: Units): string {
  return units === 'metric' ? '°C' : '°F';
}

/** Converts m/s to km/h or mph. */
export function convertWind(metresPerSecond: number, units: Units): number {
  return (metresPerSecond * 3600) / (units === 'metric' ? 1000 : METRES_PER_MILE);
}

export function convertTemperature(celsius: number, units: Units): number {
  return units === 'metric' ? celsius : (celsius * 9) / 5 + 32;
}

/** The inverse of convertTemperature. */
export function convertToCelsius(degrees: number, units: Units): number {
  return units === 'metric' ? degrees : ((degrees - 32) * 5) / 9;
}

/** "16°" or "61°". */
export function formatTemperature(celsius: number | null, units: Units): string {
  return celsius === null ? MISSING_VALUE : `${Math.round(convertTemperature(celsius, units))}°`;
}

/** "14", for a column whose heading names the unit. */
export function formatWindValue(metresPerSecond: number | null, units: Units): string {
  return metresPerSecond === null
    ? MISSING_VALUE
    : `${Math.round(convertWind(metresPerSecond, units))}`;
}

/** "22 km/h" or "14 mph". */
export function formatWind(metresPerSecond: number | null, units: Units): string {
  return metresPerSecond === null
    ? MISSING_VALUE
    : `${formatWindValue(metresPerSecond, units)} ${getWindUnit(units)}`;
}

/** "38%". */
export function formatPercent(percent: number | null): string {
  return percent === null ? MISSING_VALUE : `${Math.round(percent)}%`;
}

/** "1.2 mm" or "0.05 in". */
export function formatPrecipitation(millimetres: number | null, units: Units): string {
  if (millimetres === null) {
    return MISSING_VALUE;
  }
  return units === 'metric'
    ? `${millimetres.toFixed(1)} mm`
    : `${(millimetres / MILLIMETRES_PER_INCH).toFixed(2)} in`;
}

/** "400 m", "2.4 km" and "24 km", or "300 ft", "1.5 mi" and "15 mi". */
export function formatDistance(metres: number | null, units: Units): string {
  if (metres === null) {
    return MISSING_VALUE;
  }
  const isMetric = units === 'metric';
  const shortDistance = Math.round((isMetric ? metres : metres / METRES_PER_FOOT) / 10) * 10;
  if (shortDistance < 1000) {
    return `${shortDistance} ${isMetric ? 'm' : 'ft'}`;
  }
  const distance = metres / (isMetric ? 1000 : METRES_PER_MILE);
  return `${Number(distance.toFixed(distance < 10 ? 1 : 0))} ${isMetric ? 'km' : 'mi'}`;
}

/** "−0.14 m" or "−0.45 ft". */
export function formatHeight(metres: number, units: Units): string {
  const height = units === 'metric' ? metres : metres / METRES_PER_FOOT;
  // Rounding first keeps a tiny negative height from showing as "−0.00".
  const digits = (Math.round(height * 100) / 100).toFixed(2).replace('-', '−');
  return `${digits} ${units === 'metric' ? 'm' : 'ft'}`;
}
