export * from './formatNotification';
export * from './schemas';
