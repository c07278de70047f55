export * from './contact';
export * from './idNumber';
export * from './limits';
export * from './schemas';
