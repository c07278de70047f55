import type * as en from '../en';
import type { Translation } from '../types';

export const wallet: Translation<typeof en.wallet> = {
  balance: 'Saldo',
  pendingCoins: '%{coins} por confirmar',
  heldBalance: '%{amount} reservados para un pago en curso',
  apiErrors: {
    insufficient_balance: 'Tu saldo no alcanza.',
    insufficient_coins: 'No tienes suficientes monedas.',
    coin_limit_exceeded: 'Las monedas cubren máximo el 50 % del total.',
    max_balance_exceeded: 'Con este monto tu saldo superaría el máximo permitido.',
  },
};
