export * from './schemas';
export * from './ticketStatus';
