import { ACTIVE_MIN_KP, type OvalView } from './oval';

/** In ascending order. */
const CHANCES = ['none', 'low', 'fair', 'good'] as const;
const BRIGHT_MOON_MIN_ILLUMINATION = 50;
export const CLEAR_SKY_MAX_CLOUD = 30;
const BROKEN_SKY_MAX_CLOUD = 60;
const OVERCAST_MIN_CLOUD = 85;

export type AuroraChance = (typeof CHANCES)[number];
export type AuroraLimit = 'activity' | 'polarCap' | 'twilight' | 'cloud' | 'unknownCloud' | 'moon';

export type AuroraConditions = {
  kp: number;
  view: OvalView;
  /** The sun is between 6° and 12° below the horizon. */
  isTwilight: boolean;
  /** Cloud cover in percent. */
  cloud: number | null;
  /** The lit part of the moon in percent, and 0 while it is down. */
  moonlight: number;
};

/** `limit` is null for a good chance. */
export type AuroraRating = { chance: AuroraChance; limit: AuroraLimit | null };

const CHANCE_BY_VIEW: Record<OvalView, AuroraChance> = {
  overhead: 'good',
  horizon: 'fair',
  polarCap: 'fair',
  camera: 'low',
  outOfRange: 'none',
};

export function getChanceRank(chance: AuroraChance): number {
  return CHANCES.indexOf(chance);
}

function rateActivity({ view, kp }: AuroraConditions): AuroraRating {
  const isFaint = view === 'overhead' && kp < ACTIVE_MIN_KP;
  return {
    chance: isFaint ? 'fair' : CHANCE_BY_VIEW[view],
    limit: view === 'polarCap' ? 'polarCap' : 'activity',
  };
}

function rateDarkness({ isTwilight }: AuroraConditions): AuroraRating {
  return { chance: isTwilight ? 'low' : 'good', limit: 'twilight' };
}

function rateCloud({ cloud }: AuroraConditions): AuroraRating {
  if (cloud === null) {
    return { chance: 'fair', limit: 'unknownCloud' };
  }
  if (cloud <= BROKEN_SKY_MAX_CLOUD) {
    return { chance: cloud <= CLEAR_SKY_MAX_CLOUD ? 'good' : 'fair', limit: 'cloud' };
  }
  return { chance: cloud < OVERCAST_MIN_CLOUD ? 'low' : 'none', limit: 'cloud' };
}

/** An overhead aurora outshines the moon; a distant glow does not. */
function rateMoon({ view, moonlight }: AuroraConditions): AuroraRating {
  const isMoonTooBright = view !== 'overhead' && moonlight >= BRIGHT_MOON_MIN_ILLUMINATION;
  return { chance: isMoonTooBright ? 'low' : 'good', limit: 'moon' };
}

/** The worst factor sets the chance, since a clear sky cannot make up for a quiet sun. */
export function rateAurora(conditions: AuroraConditions): AuroraRating {
  return [rateActivity, rateDarkness, rateCloud, rateMoon]
    .map(rateFactor => rateFactor(conditions))
    .reduce(
      (worst, rating) =>
        getChanceRank(rating.chance) < getChanceRank(worst.chance) ? rating : worst,
      { chance: 'good', limit: null },
    );
}
