export type Direction = 'rising' | 'setting';

/** Apparent altitude above the horizon and azimuth clockwise from true north, in degrees. */
export type SkyPosition = { altitude: number; azimuth: number };

export type HorizonEvent = { time: Date; direction: Direction };
