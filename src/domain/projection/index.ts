export * from './attitude';
export * from './declination';
export * from './vector';
export * from './viewpoint';
