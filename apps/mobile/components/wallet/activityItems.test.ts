import { groupLedgerEntries } from './activityItems';

function createEntry(overrides) {
  return {
    refType: 'venue_payment',
    refId: 'first',
    createdAt: '2027-01-09T02:00:00.000Z',
    type: 'pay',
    account: 'balance',
    amountCop: 0,
    coins: 0,
    ...overrides,
  };
}

it("shows two tickets' credit in one payment as one line of 40,000", () => {
  const entries = [
    createEntry({ account: 'cover_credit', amountCop: -10_000 }),
    createEntry({ account: 'cover_credit', amountCop: -30_000 }),
  ];

  expect(groupLedgerEntries(entries)).toMatchObject([{ entries: [{ amountCop: -40_000 }] }]);
});

it('keeps a void apart from its payment', () => {
  const entries = [
    createEntry({ type: 'refund', amountCop: 30_000 }),
    createEntry({ amountCop: -30_000 }),
  ];

  expect(groupLedgerEntries(entries)).toMatchObject([{ kind: 'paymentVoid' }, { kind: 'payment' }]);
});

it.each([
  ['credit_grant', 'cover_credit', 'admission'],
  ['credit_lapse', 'cover_credit', 'creditLapse'],
  ['reversal', 'cover_credit', 'admissionReversal'],
  ['refund', 'balance', 'ticketRefund'],
  ['reversal', 'coins', 'ticketRefund'],
])("describes a ticket's %s of %s as %s", (type, account, kind) => {
  expect(groupLedgerEntries([createEntry({ refType: 'ticket', type, account })])).toMatchObject([
    { kind },
  ]);
});
