/** The actions on money or access that are recorded with their actor. */
export const AUDIT_ACTIONS = [
  'admin_created',
  'manager_added',
  'manager_removed',
  'staff_added',
  'staff_removed',
  'id_number_corrected',
  'venue_created',
  'venue_suspended',
  'venue_reactivated',
  'tax_id_changed',
  'commission_changed',
  'stamp_card_changed',
  'payout_recorded',
  'payout_reversed',
  'card_refund_retried',
  'event_duplicated',
  'ticket_type_updated',
  'ticket_type_created',
] as const;
export type AuditAction = (typeof AUDIT_ACTIONS)[number];
