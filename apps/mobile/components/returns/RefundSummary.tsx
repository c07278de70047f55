import { formatInteger, type ReturnPreview } from '@cocuyo/core';
import type { ReactNode } from 'react';
import { useTranslation } from '../../hooks';
import { Notice, Panel, SummaryRow } from '../ui';

export function RefundSummary({ preview }: { preview: ReturnPreview }): ReactNode {
  const { t, language, formatCop } = useTranslation();
  const { refund, purchaser } = preview;

  return (
    <>
      {purchaser && (
        <Notice
          tone="accent"
          icon="gift-outline"
          message={t('returns.giftNotice', { name: purchaser.name || t('gifts.someone') })}
        />
      )}
      <Panel>
        <SummaryRow
          variant="total"
          label={t(purchaser ? 'returns.toTheirBalance' : 'returns.toYourBalance')}
          value={formatCop(refund.balanceCop)}
        />
        {refund.coins > 0 && (
          <SummaryRow
            label={t('returns.coinsBack')}
            value={`+${formatInteger(refund.coins, language)}`}
          />
        )}
        {refund.reversedCoins > 0 && (
          <SummaryRow
            label={t('returns.coinsReversed')}
            value={`−${formatInteger(refund.reversedCoins, language)}`}
          />
        )}
      </Panel>
    </>
  );
}
