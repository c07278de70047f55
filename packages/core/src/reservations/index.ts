export * from './reservationRules';
export * from './schemas';
