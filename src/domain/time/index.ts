export * from './format';
export * from './instant';
export * from './zone';
export * from './zoneName';
