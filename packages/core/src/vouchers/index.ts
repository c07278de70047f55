export * from './limits';
export type * from './schemas';
