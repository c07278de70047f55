export * from './reservationRules';
export type * from './schemas';
