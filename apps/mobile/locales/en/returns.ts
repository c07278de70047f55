export const returns = {
  return: 'Return',
  title: 'Return this ticket?',
  deadline: 'You can return it until %{deadline}. This cannot be undone.',
  toYourBalance: 'To your balance',
  toTheirBalance: 'To their balance',
  coinsBack: 'Coins spent, given back',
  coinsReversed: 'Coins earned, taken back',
  giftNotice: 'This ticket was a gift. The refund goes to %{name}, who paid for it.',
  confirm: 'Return ticket',
  keep: 'Keep it',
  offline: 'You need a connection to return a ticket.',
  returned: 'Ticket returned.',
  refunded: 'Ticket returned. %{amount} is back in your balance.',
  refusedTitle: 'This ticket cannot be returned',
  reasons: {
    ticket_not_active: 'It was already used, returned or sent as a gift.',
    event_cancelled: 'The event was cancelled, so its refund is already on the way.',
    ticket_not_returnable: 'It was sold without returns. You can still gift it.',
    return_deadline_passed: 'Returns closed on %{deadline}. You can still gift it.',
    max_balance_exceeded:
      'The refund would take your balance above %{maximum}. Spend some of it and try again before %{deadline}.',
    purchaser_max_balance_exceeded:
      'The refund goes to the person who bought it, and their balance cannot take it right now.',
  },
};
