import {
  type Artwork,
  fullSunArtwork,
  goldenHourArtwork,
  nightVisionArtwork,
  standardArtwork,
} from './artwork';
import {
  type Colors,
  darkColors,
  fullSunColors,
  goldenHourColors,
  lightColors,
  nightVisionColors,
} from './colors';
import { fonts, maxFontScales, radii, sizes, spacing, typography } from './scales';

const scales = { fonts, maxFontScales, radii, sizes, spacing, typography };

export type Theme = typeof scales & Artwork & { isDark: boolean; colors: Colors };

export const themes = {
  light: { ...scales, ...standardArtwork, isDark: false, colors: lightColors },
  dark: { ...scales, ...standardArtwork, isDark: true, colors: darkColors },
  nightVision: { ...scales, ...nightVisionArtwork, isDark: true, colors: nightVisionColors },
  goldenHour: { ...scales, ...goldenHourArtwork, isDark: false, colors: goldenHourColors },
  fullSun: { ...scales, ...fullSunArtwork, isDark: false, colors: fullSunColors },
} satisfies Record<string, Theme>;

export type ThemeName = keyof typeof themes;

declare module 'styled-components/native' {
  export interface DefaultTheme extends Theme {}
}
