export type * from './adminSchemas';
export * from './errors';
export type * from './eventSchemas';
export * from './formatNit';
export * from './limits';
export type * from './settlementSchemas';
export * from './statementLabels';
export type * from './venueSchemas';
