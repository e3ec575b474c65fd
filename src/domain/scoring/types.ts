import type { LightPhase } from '../astronomy';
import type { GeoLocation } from '../geo';
import type { TimeRange } from '../time';

export const FACTORS = ['light', 'cloud', 'rain', 'wind', 'temp'] as const;

export type Factor = (typeof FACTORS)[number];

/** A factor that is beyond the user's limits. A warning leaves the score unchanged. */
export type Warning = Factor;

export type TimeBand = 'earlyMorning' | 'morning' | 'afternoon' | 'evening' | 'night';

export type Preferences = {
  weights: Record<Factor, number>;
  idealCloudMin: number;
  idealCloudMax: number;
  maxWind: number;
  tempMin: number;
  tempMax: number;
  /** Empty means any time. */
  timeBands: readonly TimeBand[];
  nightWeight: number;
  moonIlluminationMax: number;
};

/** `shootType` matters only as 'astro', which scores darkness alone and runs days noon to noon. */
export type ScoringProfile = { shootType: string; preferences: Preferences };

/** Weather for [time, time + 1 h) in °C, %, mm, m/s, metres and degrees. Missing values are null. */
export type WeatherHour = {
  time: string;
  temp: number | null;
  humidity: number | null;
  precipProb: number | null;
  precip: number | null;
  cloud: number | null;
  wind: number | null;
  gust: number | null;
  uv: number | null;
  dewPoint: number | null;
  cloudLow: number | null;
  cloudMid: number | null;
  cloudHigh: number | null;
  visibility: number | null;
  windDirection: number | null;
  /** WMO weather interpretation code. */
  weatherCode: number | null;
  /** Equally likely quantiles, present when the hour comes from an ensemble. */
  spread?: { cloud: number[]; wind: number[]; temp: number[] };
};

/** The sky at the midpoint of a night hour. */
export type NightSky = {
  /** 0 with the sun at −6°, 1 from −18°. */
  darkness: number;
  isMoonUp: boolean;
  /** 0–100. */
  moonIllumination: number;
};

export type TimelineHour = TimeRange & {
  /** The location's date (YYYY-MM-DD) and clock hour (0–23) at `start`. */
  localDate: string;
  localHour: number;
  phase: LightPhase;
  weather: WeatherHour;
};

/** Each is 0–1, or null when its input is missing. */
export type Subscores = Record<Factor, number | null>;

export type ScoredHour = TimelineHour & {
  /** 0–100, or null when a weighted input is missing. */
  score: number | null;
  subscores: Subscores;
  /** Most disruptive first. */
  warnings: Warning[];
  /** Null unless this is a night hour and `nightWeight` is above 0. */
  nightSky: NightSky | null;
  /** Beyond day 15 or from an ensemble. Such an hour is in no window. */
  isLowConfidence: boolean;
};

export type ShootingWindow = TimeRange & {
  hours: ScoredHour[];
  /** The earliest hour with the highest score. */
  peakHour: ScoredHour;
  peakScore: number;
};

export type NoWindowReason = Warning | 'lowScore' | 'timeBands' | 'noData' | 'lowConfidence';

export type DaySummary = TimeRange & {
  /** For astro, the date of the noon at which the day starts. */
  localDate: string;
  /** Every hour of the day, past ones included. */
  hours: ScoredHour[];
  /** The best window among the remaining hours. Exactly one of this and `noWindowReason` is null. */
  bestWindow: ShootingWindow | null;
  noWindowReason: NoWindowReason | null;
  /** The peak of `bestWindow`, or else the highest remaining hour, which may carry warnings. */
  peakHour: ScoredHour | null;
  /** The score of `peakHour`. */
  score: number | null;
  isLowConfidence: boolean;
};

export type ScoredForecast = {
  location: GeoLocation;
  profile: ScoringProfile;
  /** Every hour of the forecast, past ones included. */
  hours: ScoredHour[];
  /** The hour under way and all later ones. */
  upcomingHours: ScoredHour[];
  currentHour: ScoredHour | null;
  /** Every window within `upcomingHours`. */
  windows: ShootingWindow[];
  /** Up to 30 days, starting with the current one. */
  days: DaySummary[];
};
