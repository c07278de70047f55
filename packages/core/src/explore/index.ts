export * from './eventPeriods';
export * from './searchText';
export type * from './schemas';
