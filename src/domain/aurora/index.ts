export * from './kp';
export * from './night';
export * from './oval';
export * from './rating';
