export * from './admission';
export * from './schemas';
