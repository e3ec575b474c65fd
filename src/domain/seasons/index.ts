export * from './calendarMonth';
export * from './monthLight';
