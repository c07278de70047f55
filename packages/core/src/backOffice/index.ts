export * from './adminSchemas';
export * from './errors';
export * from './eventSchemas';
export * from './formatNit';
export * from './limits';
export * from './settlementSchemas';
export * from './statementLabels';
export * from './venueSchemas';
