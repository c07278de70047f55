export * from './formatNotification';
export type * from './schemas';
