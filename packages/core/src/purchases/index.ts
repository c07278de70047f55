export * from './cardOrder';
export * from './purchaseTenders';
export * from './schemas';
export * from './ticketSale';
