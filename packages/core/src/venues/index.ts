export * from './distance';
export * from './openingHours';
export * from './schemas';
