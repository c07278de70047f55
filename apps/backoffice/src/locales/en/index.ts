export * from './admin';
export * from './common';
export * from './door';
export * from './errors';
export * from './events';
export * from './money';
export * from './receipts';
export * from './venue';
