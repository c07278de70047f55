export * from './coins';
export * from './ledgerTypes';
export * from './limits';
export * from './schemas';
export * from './spendableFunds';
