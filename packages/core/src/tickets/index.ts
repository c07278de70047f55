export type * from './schemas';
export * from './ticketStatus';
