import type { ReactNode } from 'react';
import { ClaimForm } from './ClaimForm';
import { ClaimSuccessScreen } from './ClaimSuccessScreen';
import { useReceiptClaim } from './useReceiptClaim';

export function EnterCufeScreen(): ReactNode {
  const claim = useReceiptClaim();
  return claim.receipt ? (
    <ClaimSuccessScreen receipt={claim.receipt} onClaimAnother={claim.resetClaim} />
  ) : (
    <ClaimForm claim={claim} />
  );
}
