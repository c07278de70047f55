import type { ErrorDefinitions } from '../common/errors';

export const PURCHASE_ERRORS = {
  sold_out: { statusCode: 409, message: 'Sold out' },
  not_on_sale: { statusCode: 409, message: 'These tickets are not on sale' },
  price_changed: { statusCode: 409, message: 'The price has changed' },
  order_withdrawn: { statusCode: 409, message: 'The order was cancelled or replaced' },
  tenders_exceed_total: { statusCode: 422, message: 'Balance and coins exceed the total' },
} satisfies ErrorDefinitions;
