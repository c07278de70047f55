export * from './claimCode';
export * from './contact';
export * from './limits';
export * from './schemas';
