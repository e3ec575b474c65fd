export type { GradientName, SkyName } from './artwork';
export type { ColorName, Tone } from './colors';
export type { FontWeight, TextVariant } from './scales';
export { type Theme, type ThemeName, themes } from './themes';
export { withOpacity } from './withOpacity';
