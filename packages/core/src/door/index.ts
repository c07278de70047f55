export * from './admission';
export * from './conflicts';
export * from './limits';
export * from './offlineSchemas';
export * from './schemas';
