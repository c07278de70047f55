export * from './claimCode';
export * from './contact';
export * from './giftRules';
export * from './limits';
export type * from './schemas';
