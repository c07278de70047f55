import { calculateEarnedCoins } from '../wallet/coins';

export interface EarningReceipt {
  cufe: string;
  issuedAt: Date;
  isConfirmed: boolean;
  totalCop: number;
  /** The sum of the credit notes that refer to the invoice. */
  creditedCop: number;
}

/** What one user did through the app at one venue on one business date. */
export interface InAppSpending {
  /** The sum of venue payments and voucher redemptions that were not voided. */
  settledCop: number;
  /** The total of each ticket or voucher purchase. */
  purchaseTotalsCop: number[];
}

// Confirmed receipts take the deductions first, so that an invented claim cannot absorb them and
// thereby increase the spendable coins.
function compareReceipts(first: EarningReceipt, second: EarningReceipt): number {
  return (
    Number(second.isConfirmed) - Number(first.isConfirmed) ||
    first.issuedAt.getTime() - second.issuedAt.getTime() ||
    (first.cufe < second.cufe ? -1 : 1)
  );
}

/**
 * Returns the coins due, by CUFE, for the receipts of one user, venue and business date. They earn
 * on their combined total less `settledCop`; each purchase excludes one receipt of equal total.
 */
export function allocateReceiptCoins(
  receipts: EarningReceipt[],
  { settledCop, purchaseTotalsCop }: InAppSpending,
): Map<string, number> {
  const unmatchedPurchaseTotals = [...purchaseTotalsCop];
  const coinsByCufe = new Map<string, number>();
  let invoicedCop = 0;
  let allocatedCoins = 0;

  for (const receipt of [...receipts].sort(compareReceipts)) {
    const netCop = Math.max(0, receipt.totalCop - receipt.creditedCop);
    // A cancelled invoice matches no purchase, or the invoice that replaces it would earn.
    const purchaseIndex = netCop > 0 ? unmatchedPurchaseTotals.indexOf(receipt.totalCop) : -1;
    if (purchaseIndex === -1) {
      invoicedCop += netCop;
    } else {
      unmatchedPurchaseTotals.splice(purchaseIndex, 1);
    }
    const cumulativeCoins = calculateEarnedCoins(Math.max(0, invoicedCop - settledCop));
    coinsByCufe.set(receipt.cufe, cumulativeCoins - allocatedCoins);
    allocatedCoins = cumulativeCoins;
  }
  return coinsByCufe;
}
