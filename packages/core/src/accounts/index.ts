export * from './contact';
export type * from './credentialSchemas';
export * from './emailCode';
export * from './idNumber';
export * from './limits';
export type * from './profileSchemas';
export type * from './schemas';
