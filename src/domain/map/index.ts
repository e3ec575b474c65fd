export * from './baseMap';
export * from './camera';
export * from './labels';
export * from './tiles';
