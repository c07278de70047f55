export * from './coins';
export * from './ledgerTypes';
export * from './limits';
export * from './maxBalance';
export type * from './schemas';
export * from './spendableFunds';
