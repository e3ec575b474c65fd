export type { GeoLocation } from '../geo';
export * from './lightPhases';
export * from './milkyWay';
export * from './moon';
export * from './night';
export * from './sun';
export type { Direction, HorizonEvent, SkyPosition } from './types';
