export const DOOR_OPEN_LEAD_HOURS = 2;

/** Returns close no later than the door opens. */
export const MIN_RETURN_DEADLINE_HOURS = DOOR_OPEN_LEAD_HOURS;
export const MAX_RETURN_DEADLINE_HOURS = 24 * 90;

/** The lowest price other than 0; it keeps a ticket's share of whole coins within its price. */
export const MIN_TICKET_PRICE_COP = 100;
export const MAX_TICKET_PRICE_COP = 20_000_000;
export const MAX_TICKET_CAPACITY = 100_000_000;
