export const topUp = {
  title: 'Top up',
  methods: { card: 'Card', wallet: 'External wallet' },
  currentBalance: 'Current balance',
  maxBalance: 'Maximum balance',
  newBalance: 'New balance',
  aboveMaxBalance: 'Your balance cannot exceed %{maximum}. There is room for %{amount} more.',
  atMaxBalance: 'Your balance is too close to the maximum to top up.',
  terms: 'Your balance works at every Cocuyo venue. It cannot be withdrawn or transferred.',
  offline: 'Top-ups need a connection.',
  pendingRow: 'Top-up in progress',
  paidTitle: 'Top-up complete',
  paidMessage: 'We added %{amount} to your balance.',
};
