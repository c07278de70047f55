export * from './admission';
export * from './conflicts';
export * from './limits';
export type * from './offlineSchemas';
export type * from './schemas';
