export * from './coverCredit';
export * from './limits';
export type * from './schemas';
export * from './venueCode';
export * from './venueTenders';
export * from './verification';
