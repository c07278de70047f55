import { useState } from 'react';
import { useUserCache } from '../../hooks';

const ENTRY_NAME = 'openBillIds';

interface OpenBills {
  billIds: string[];
  addBill: (billId: string) => void;
  removeBill: (billId: string) => void;
}

/** The bills that this phone showed and has not seen closed. The list survives a restart. */
export function useOpenBills(): OpenBills {
  const cache = useUserCache();
  const readBillIds = (): string[] => (cache.read(ENTRY_NAME) as string[] | undefined) ?? [];
  const [billIds, setBillIds] = useState(readBillIds);

  function storeBillIds(newBillIds: string[]): void {
    cache.write(ENTRY_NAME, newBillIds);
    setBillIds(newBillIds);
  }

  return {
    billIds,
    addBill: (billId) => storeBillIds([billId, ...readBillIds()]),
    removeBill: (billId) => storeBillIds(readBillIds().filter((id) => id !== billId)),
  };
}
