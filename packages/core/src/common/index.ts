export * from './bogotaTime';
export * from './errors';
export * from './language';
export * from './money';
export * from './pagination';
export * from './rotatingCode';
export type * from './schemas';
