import type { Theme } from '../../theme';

/** Returns `theme` with text and icons that grow with the system's text size by `limit` at most. */
export function limitFontScale(theme: Theme, limit: number): Theme {
  const limitedScales = Object.fromEntries(
    Object.entries(theme.maxFontScales).map(([variant, max]) => [variant, Math.min(max, limit)]),
  );
  return { ...theme, maxFontScales: { ...theme.maxFontScales, ...limitedScales } };
}
