export * from './coins';
export * from './ledgerTypes';
export * from './limits';
export * from './maxBalance';
export * from './schemas';
export * from './spendableFunds';
