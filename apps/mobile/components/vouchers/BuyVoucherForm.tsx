import {
  formatInteger,
  MAX_VOUCHER_PURCHASE_COP,
  MIN_VOUCHER_PURCHASE_COP,
  type SpendableFunds,
  type Venue,
  type VoucherPurchaseRequest,
} from '@cocuyo/core';
import type { ReactNode } from 'react';
import { type IdempotentMutation, useTranslation } from '../../hooks';
import { TenderSelector } from '../checkout/TenderSelector';
import { type TenderSelection, useTenderSelection } from '../checkout/useTenderSelection';
import { AmountPayButton } from '../orders/AmountPayButton';
import {
  AmountField,
  type AmountValues,
  createAmountSchema,
  DetailHeader,
  Form,
  FormScreen,
  getAmountCop,
  Text,
  useAmountCop,
} from '../ui';

const AMOUNT_LIMITS = { minCop: MIN_VOUCHER_PURCHASE_COP, maxCop: MAX_VOUCHER_PURCHASE_COP };
const SUGGESTED_AMOUNTS_COP = [50_000, 100_000, 150_000, 300_000];

interface BuyVoucherFormProps {
  venue: Venue;
  funds: SpendableFunds;
  initialAmountCop: number;
  mutation: IdempotentMutation<VoucherPurchaseRequest, unknown>;
  onSubmit: (request: VoucherPurchaseRequest) => Promise<void>;
}

function AmountTenderSelector({ selection }: { selection: TenderSelection }): ReactNode {
  return <TenderSelector selection={selection} totalCop={useAmountCop()} />;
}

export function BuyVoucherForm({
  venue,
  funds,
  initialAmountCop,
  mutation,
  onSubmit,
}: BuyVoucherFormProps): ReactNode {
  const translator = useTranslation();
  const { t, formatCop, language } = translator;
  const selection = useTenderSelection(funds);

  function handleSubmit(values: AmountValues): Promise<void> {
    const amountCop = getAmountCop(values);
    const { paidBalance, paidCoins } = selection.allocateTenders(amountCop);
    return onSubmit({ venueId: venue.id, amountCop, paidBalance, paidCoins });
  }

  return (
    <Form
      initialValues={{ amount: formatInteger(initialAmountCop, language) }}
      validationSchema={createAmountSchema(translator, AMOUNT_LIMITS)}
      onSubmit={handleSubmit}
    >
      <FormScreen
        header={<DetailHeader title={t('vouchers.buy')} />}
        footer={<AmountPayButton label={t('payments.title')} mutation={mutation} />}
      >
        <AmountField
          label={t('vouchers.amountLabel', { venue: venue.name })}
          hint={t('amount.range', {
            minimum: formatCop(AMOUNT_LIMITS.minCop),
            maximum: formatCop(AMOUNT_LIMITS.maxCop),
          })}
          suggestedAmountsCop={SUGGESTED_AMOUNTS_COP}
        />
        <AmountTenderSelector selection={selection} />
        <Text variant="secondary" color="secondaryText" align="center">
          {t('vouchers.terms', { venue: venue.name })}
        </Text>
      </FormScreen>
    </Form>
  );
}
