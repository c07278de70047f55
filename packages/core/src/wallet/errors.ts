import type { ErrorDefinitions } from '../common/errors';
import { formatCop } from '../common/money';
import { MAX_BALANCE_COP } from './limits';

export const WALLET_ERRORS = {
  insufficient_balance: { statusCode: 422, message: 'Your balance is not enough' },
  insufficient_coins: { statusCode: 422, message: 'You do not have enough coins' },
  coin_limit_exceeded: { statusCode: 422, message: 'Coins can cover at most 50% of the total' },
  max_balance_exceeded: {
    statusCode: 422,
    message: `Your balance cannot exceed ${formatCop(MAX_BALANCE_COP, 'en')}`,
  },
} satisfies ErrorDefinitions;
