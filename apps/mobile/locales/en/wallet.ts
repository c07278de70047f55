export const wallet = {
  balance: 'Balance',
  pendingCoins: '%{coins} pending confirmation',
  heldBalance: '%{amount} held for a payment in progress',
};
