export * from './cardOrder';
export * from './cardOrderSchemas';
export * from './purchaseTenders';
export * from './schemas';
export * from './ticketSale';
