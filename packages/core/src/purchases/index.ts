export * from './cardOrder';
export type * from './cardOrderSchemas';
export * from './purchaseTenders';
export type * from './schemas';
export * from './ticketSale';
