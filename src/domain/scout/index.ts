export * from './countdown';
export * from './describe';
export * from './events';
export * from './frame';
export * from './skyPath';
export * from './tracedRange';
