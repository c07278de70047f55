import { formatInteger, MAX_PAYMENT_COP, MIN_PAYMENT_COP, type VenueFunds } from '@cocuyo/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from '../../hooks';
import { useGetVenueFundsQuery } from '../../store/paymentsApi';
import { AmountPayButton } from '../orders/AmountPayButton';
import {
  AmountField,
  type AmountValues,
  createAmountSchema,
  DetailHeader,
  Form,
  FormScreen,
  getAmountCop,
  QueryFallback,
  RowSkeleton,
  ScrollScreen,
  useAmountCop,
} from '../ui';
import { BalanceGuard } from './BalanceGuard';
import { EarlierPaymentNotice } from './EarlierPaymentNotice';
import { PaymentResolutionScreen } from './PaymentResolutionScreen';
import { type PaymentMutation, usePaymentMutation } from './usePaymentMutation';
import { useVenueTenderSelection, type VenueTenderSelection } from './useVenueTenderSelection';
import { VenueTenderSelector } from './VenueTenderSelector';

function TypedPaymentFields({
  selection,
  mutation,
}: {
  selection: VenueTenderSelection;
  mutation: PaymentMutation;
}): ReactNode {
  const { t } = useTranslation();
  const totalCop = useAmountCop();

  return (
    <FormScreen
      header={<DetailHeader title={selection.funds.venueName} />}
      footer={
        <BalanceGuard selection={selection} totalCop={totalCop}>
          <AmountPayButton
            label={t('payments.title')}
            offlineMessage={t('payments.offline')}
            mutation={mutation}
          />
        </BalanceGuard>
      }
    >
      {mutation.earlierPayment && <EarlierPaymentNotice payment={mutation.earlierPayment} />}
      <AmountField label={t('payments.amountLabel')} autoFocus />
      <VenueTenderSelector selection={selection} totalCop={totalCop} />
    </FormScreen>
  );
}

function TypedPaymentForm({
  funds,
  mutation,
}: {
  funds: VenueFunds;
  mutation: PaymentMutation;
}): ReactNode {
  const translator = useTranslation();
  const selection = useVenueTenderSelection(funds, mutation.failedRequest);
  const initialCop = mutation.failedRequest?.totalCop;

  function submitPayment(values: AmountValues): Promise<unknown> {
    const totalCop = getAmountCop(values);
    return mutation.submitRequest({
      venueId: funds.venueId,
      totalCop,
      ...selection.getAgreedTenders(totalCop),
    });
  }

  return (
    <Form
      initialValues={{ amount: initialCop ? formatInteger(initialCop, translator.language) : '' }}
      validationSchema={createAmountSchema(translator, {
        minCop: MIN_PAYMENT_COP,
        maxCop: MAX_PAYMENT_COP,
      })}
      onSubmit={submitPayment}
    >
      <TypedPaymentFields selection={selection} mutation={mutation} />
    </Form>
  );
}

export function TypedPaymentScreen(): ReactNode {
  const { t } = useTranslation();
  const { venueId } = useLocalSearchParams<{ venueId: string }>();
  const fundsQuery = useGetVenueFundsQuery(venueId);
  const mutation = usePaymentMutation(venueId);

  if (mutation.unconfirmedBody) return <PaymentResolutionScreen mutation={mutation} />;
  if (!fundsQuery.currentData) {
    return (
      <ScrollScreen header={<DetailHeader title={t('payments.title')} />}>
        <QueryFallback queries={[fundsQuery]} skeleton={<RowSkeleton />} />
      </ScrollScreen>
    );
  }
  return <TypedPaymentForm funds={fundsQuery.currentData} mutation={mutation} />;
}
