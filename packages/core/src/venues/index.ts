export * from './categories';
export * from './distance';
export * from './openingHours';
export type * from './schemas';
