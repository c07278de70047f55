export * from './auditActions';
