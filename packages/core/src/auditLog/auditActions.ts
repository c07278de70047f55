/** The actions on money or access that are recorded with their actor. */
export const AUDIT_ACTIONS = ['venue_created', 'ticket_type_created'] as const;
export type AuditAction = (typeof AUDIT_ACTIONS)[number];
