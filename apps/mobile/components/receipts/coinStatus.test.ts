import { getCoinStatus } from './coinStatus';

const RECEIPT = {
  claimStatus: 'confirmed',
  taxStatus: 'accepted',
  totalCop: 100_000,
  creditedCop: 0,
  coinsAwarded: 0,
};

it.each([
  ['spendable', { coinsAwarded: 100 }],
  ['pending', { coinsAwarded: 100, claimStatus: 'pending' }],
  ['claimRejected', { claimStatus: 'rejected' }],
  ['invoiceRejected', { taxStatus: 'rejected' }],
  ['belowMinimum', { totalCop: 999 }],
  ['credited', { creditedCop: 100_000 }],
  ['paidInApp', { creditedCop: 30_000 }],
])('is %s for a receipt with %j', (expectedStatus, fields) => {
  expect(getCoinStatus({ ...RECEIPT, ...fields })).toBe(expectedStatus);
});
