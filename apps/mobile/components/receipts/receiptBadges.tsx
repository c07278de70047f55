import type { ClaimStatus, Receipt, TaxStatus } from '@cocuyo/core';
import type { ReactNode } from 'react';
import type { Tone } from '../../constants/theme';
import { useTranslation } from '../../hooks';
import { Badge, type IconName } from '../ui';
import { formatReceiptCoins } from './receiptFormatting';

interface BadgeStyle {
  tone: Tone;
  icon: IconName;
}

const TAX_STATUS_STYLES: Record<TaxStatus, BadgeStyle> = {
  accepted: { tone: 'success', icon: 'check-decagram-outline' },
  received: { tone: 'neutral', icon: 'file-check-outline' },
  rejected: { tone: 'error', icon: 'alert-circle-outline' },
  unknown: { tone: 'neutral', icon: 'help-circle-outline' },
};

const CLAIM_STATUS_STYLES: Record<ClaimStatus, BadgeStyle> = {
  confirmed: { tone: 'accent', icon: 'star-four-points' },
  pending: { tone: 'neutral', icon: 'timer-sand' },
  rejected: { tone: 'error', icon: 'close-circle-outline' },
};

export function TaxStatusBadge({ taxStatus }: { taxStatus: TaxStatus }): ReactNode {
  const { t } = useTranslation();
  return <Badge {...TAX_STATUS_STYLES[taxStatus]} label={t(`receipts.taxStatuses.${taxStatus}`)} />;
}

export function CoinsBadge({ receipt }: { receipt: Receipt }): ReactNode {
  const translator = useTranslation();
  const isPlain = receipt.coinsAwarded === 0 && receipt.claimStatus !== 'rejected';
  const style = isPlain ? {} : CLAIM_STATUS_STYLES[receipt.claimStatus];
  return <Badge {...style} label={formatReceiptCoins(receipt, translator)} />;
}
