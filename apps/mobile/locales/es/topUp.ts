import type * as en from '../en';
import type { Translation } from '../types';

export const topUp: Translation<typeof en.topUp> = {
  title: 'Recargar',
  methods: { card: 'Tarjeta', wallet: 'Billetera digital' },
  currentBalance: 'Saldo actual',
  maxBalance: 'Saldo máximo',
  newBalance: 'Nuevo saldo',
  aboveMaxBalance: 'Tu saldo no puede pasar de %{maximum}. Te caben %{amount} más.',
  atMaxBalance: 'Tu saldo está muy cerca del máximo para recargar.',
  terms: 'Tu saldo sirve en todos los sitios de Cocuyo. No se puede retirar ni transferir.',
  offline: 'Necesitas conexión para recargar.',
  pendingRow: 'Recarga en curso',
  paidTitle: 'Recarga lista',
  paidMessage: 'Sumamos %{amount} a tu saldo.',
};
