export * from './returnPolicy';
export * from './schemas';
export * from './ticketRefund';
