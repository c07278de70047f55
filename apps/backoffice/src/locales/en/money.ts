export const sales = {
  description:
    'A night runs from 06:00 to 06:00 in Bogotá. Tickets count on the night of their event; cover credit and stamp rewards are not sales.',
  ticketCount: 'Tickets sold',
  emptyTitle: 'No sales in this period',
  empty: 'Choose another period, or publish an event to start selling.',
};

export const payments = {
  description:
    'What guests paid at the venue through the app, and the vouchers that staff redeemed.',
  time: 'Time',
  tenders: 'Paid with',
  kinds: { bill: 'Bill', typed_amount: 'Typed amount', voucher_redemption: 'Voucher redemption' },
  statuses: { paid: 'Paid', voided: 'Voided' },
  void: 'Void',
  voidTitle: 'Void this payment of %{amount}?',
  voidMessage:
    '%{name} gets back everything paid, and loses the coins and the stamp that it earned. This cannot be undone.',
  voided: 'Payment voided',
  emptyTitle: 'No payments on this night',
  empty: 'Choose another night to see its payments.',
};

export const settlement = {
  description: 'What Cocuyo owes the venue, and what it has paid.',
  owed: 'Owed now',
  owedCaption: 'After commission and payouts',
  upcoming: 'Advance ticket sales',
  upcomingCaption: 'Owed, less commission, when each event ends',
  commissionCaption: 'On tickets, payments and vouchers',
  statement: 'Statement',
  statementDescription:
    'Tickets are owed when their event ends, payments at once, and purchased vouchers when spent. The venue funds cover credit, stamp rewards and the coins on its receipts.',
  change: 'Change in the period',
  download: 'Download CSV',
  emptyTitle: 'Nothing changed in this period',
  empty: 'Choose another period to see its nights.',
};

export const payouts = {
  title: 'Payouts',
  reference: 'Bank reference',
  paidStatus: 'Paid',
  reversedStatus: 'Reversed',
  record: 'Record payout',
  recordHint:
    '%{venue} is owed %{amount}. Record a transfer after making it at the bank; this moves no money.',
  recorded: 'Payout recorded',
  reverse: 'Reverse',
  reverseTitle: 'Reverse this payout?',
  reverseMessage:
    'The venue will be owed these %{amount} again. Do this if the record is wrong or the bank returned the transfer.',
  reversed: 'Payout reversed',
  emptyTitle: 'No payouts yet',
  empty: 'Transfers from Cocuyo to the venue appear here.',
};
