export type SkyName = 'day' | 'golden' | 'blue' | 'night' | 'overcast';
export type GradientName = 'rose' | 'sunset' | 'slate' | 'indigo' | 'azure' | 'jade';

/** Colours of charts and illustrations. Gradients run from top to bottom. */
export interface Artwork {
  lightPhases: Record<'night' | 'blue' | 'golden' | 'day', string>;
  /** Small text is legible on the first two stops; the last two are the glow at the horizon. */
  skies: Record<SkyName, [string, string, string, string]>;
  /** Backgrounds of icon tiles. */
  gradients: Record<GradientName, [string, string]>;
  illustration: {
    ridge: string;
    sun: string;
    sunGlow: string;
    /** Marks sunrise and sunset. */
    horizon: string;
    star: string;
    cloud: string;
    moon: string;
    moonShadow: string;
    auroraLow: string;
    auroraHigh: string;
    brandBackground: string;
  };
  /** `tint` multiplies the map's tiles, whose own colours are fixed. */
  map: { land: string; water: string; outline: string; tint?: string };
  /** Replaces the colours of categories and calendars, in a theme that allows only one hue. */
  userColorOverride?: string;
}

export const standardArtwork: Artwork = {
  lightPhases: { night: '#252C5C', blue: '#4C6FFF', golden: '#FFB03B', day: '#BFE0FF' },
  skies: {
    day: ['#173FC4', '#265AD6', '#2F6BE0', '#8FC2FA'],
    golden: ['#23286B', '#7A3F86', '#D9603F', '#F7A94A'],
    blue: ['#0D1450', '#22359B', '#4A55C8', '#D98CA6'],
    night: ['#060919', '#141C47', '#1D275B', '#27336E'],
    overcast: ['#2F3A52', '#4D5A74', '#66738C', '#A3AEC2'],
  },
  gradients: {
    rose: ['#B5487F', '#F08A5D'],
    sunset: ['#7A3F86', '#F7A94A'],
    slate: ['#4D5A74', '#9FB0D0'],
    indigo: ['#0D1238', '#3A479F'],
    azure: ['#1769C4', '#57C1EB'],
    jade: ['#0E6B62', '#56C596'],
  },
  illustration: {
    ridge: '#141538',
    sun: '#FFE2A0',
    sunGlow: '#FFB03B',
    horizon: '#E8663C',
    star: '#FFFFFF',
    cloud: '#FFFFFF',
    moon: '#F4F1E4',
    moonShadow: '#2B3360',
    auroraLow: '#35E0A1',
    auroraHigh: '#8A5BE0',
    brandBackground: '#171A4A',
  },
  map: { land: '#232A3D', water: '#0D1422', outline: '#46506B' },
};

export const goldenHourArtwork: Artwork = {
  ...standardArtwork,
  lightPhases: { ...standardArtwork.lightPhases, night: '#54263F' },
  skies: {
    day: ['#8A2F12', '#A8440F', '#C9631A', '#FFC76B'],
    golden: ['#4A1A3D', '#93343F', '#D9603F', '#F7A94A'],
    blue: ['#2A1442', '#5A2A63', '#94446B', '#E8906B'],
    night: ['#170A12', '#33162A', '#471F33', '#63303B'],
    overcast: ['#47352E', '#6B5245', '#8A6D5A', '#C9AC8E'],
  },
  illustration: { ...standardArtwork.illustration, ridge: '#2B1218', moonShadow: '#5A2F3F' },
};

export const fullSunArtwork: Artwork = {
  ...standardArtwork,
  skies: {
    ...standardArtwork.skies,
    day: ['#00126B', '#0020B8', '#0A35CC', '#5E9BF5'],
    golden: ['#14174A', '#4F2160', '#A63A22', '#F7A94A'],
    overcast: ['#151B29', '#2C3547', '#424D63', '#8490A6'],
  },
  illustration: { ...standardArtwork.illustration, ridge: '#000000' },
};

const NIGHT_VISION_TILE: [string, string] = ['#330302', '#4D0604'];

export const nightVisionArtwork: Artwork = {
  lightPhases: { night: '#330302', blue: '#730C08', golden: '#FF4433', day: '#B01810' },
  skies: {
    day: ['#0F0000', '#260000', '#3D0302', '#730C08'],
    golden: ['#050000', '#210000', '#450403', '#8C110B'],
    blue: ['#000000', '#1A0000', '#2E0101', '#590805'],
    night: ['#000000', '#0F0000', '#1F0000', '#380302'],
    overcast: ['#0A0000', '#1A0000', '#290000', '#420403'],
  },
  gradients: {
    rose: NIGHT_VISION_TILE,
    sunset: NIGHT_VISION_TILE,
    slate: NIGHT_VISION_TILE,
    indigo: NIGHT_VISION_TILE,
    azure: NIGHT_VISION_TILE,
    jade: NIGHT_VISION_TILE,
  },
  illustration: {
    ridge: '#0A0000',
    sun: '#E02417',
    sunGlow: '#B01810',
    horizon: '#D11F14',
    star: '#F2261A',
    cloud: '#B01810',
    moon: '#E02417',
    moonShadow: '#290000',
    auroraLow: '#B01810',
    auroraHigh: '#590805',
    brandBackground: '#1F0000',
  },
  map: { land: '#1A0000', water: '#000000', outline: '#590805', tint: '#FF1A0D' },
  userColorOverride: '#8C110B',
};
