export * from './returnPolicy';
export type * from './schemas';
export * from './ticketRefund';
