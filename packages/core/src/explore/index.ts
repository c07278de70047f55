export * from './eventPeriods';
export * from './searchText';
export * from './schemas';
