export * from './betterOptions';
export * from './callSheet';
export * from './describe';
export * from './lightTimeline';
export * from './prefill';
export * from './status';
export * from './validation';
