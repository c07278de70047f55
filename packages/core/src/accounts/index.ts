export * from './contact';
export * from './credentialSchemas';
export * from './emailCode';
export * from './idNumber';
export * from './limits';
export * from './profileSchemas';
export * from './schemas';
