export * from './categories';
export * from './distance';
export * from './limits';
export * from './openingHours';
export type * from './schemas';
