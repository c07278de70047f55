import {
  calculateRemainingAllowanceCop,
  formatInteger,
  MAX_BALANCE_COP,
  MAX_TOP_UP_COP,
  MIN_TOP_UP_COP,
  PAYMENT_METHODS,
  type PaymentMethod,
  type TopUpRequest,
} from '@cocuyo/core';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useIdempotentMutation, useTranslation } from '../../hooks';
import { ALWAYS_REFETCH } from '../../store/api';
import { useCreateTopUpMutation } from '../../store/topUpsApi';
import { useGetWalletQuery } from '../../store/walletApi';
import { AmountPayButton } from '../orders/AmountPayButton';
import { UnconfirmedPaymentScreen } from '../orders/UnconfirmedPaymentScreen';
import { useOpenPaymentPage } from '../orders/useOpenPaymentPage';
import {
  AmountField,
  createAmountSchema,
  DetailHeader,
  Form,
  FormScreen,
  getAmountCop,
  QueryFallback,
  RowSkeleton,
  ScrollScreen,
  Section,
  SegmentedControl,
  Text,
} from '../ui';
import { PendingTopUps } from './PendingTopUps';
import { TopUpSummary } from './TopUpSummary';

const SUGGESTED_AMOUNTS_COP = [50_000, 100_000, 200_000, 500_000];

export function TopUpScreen(): ReactNode {
  const translator = useTranslation();
  const { t, formatCop, language } = translator;
  const initialCop = Number(useLocalSearchParams().amountCop);
  const [paymentMethod, setPaymentMethod] = useState<PaymentMethod>('card');
  const walletQuery = useGetWalletQuery(undefined, ALWAYS_REFETCH);
  const [createTopUp] = useCreateTopUpMutation();
  const mutation = useIdempotentMutation('topUp', createTopUp);
  const openPaymentPage = useOpenPaymentPage();
  const header = <DetailHeader title={t('topUp.title')} />;

  async function submitTopUp(request: TopUpRequest): Promise<void> {
    const topUp = await mutation.submitRequest(request);
    if (!topUp) return;
    router.replace(`/top-ups/${topUp.id}`);
    openPaymentPage(topUp);
  }

  const { unconfirmedBody } = mutation;
  if (unconfirmedBody) {
    return (
      <UnconfirmedPaymentScreen
        amountCop={unconfirmedBody.amountCop}
        mutation={mutation}
        onRetry={() => submitTopUp(unconfirmedBody)}
      />
    );
  }

  const wallet = walletQuery.data;
  if (!wallet) {
    return (
      <ScrollScreen header={header}>
        <QueryFallback queries={[walletQuery]} skeleton={<RowSkeleton />} />
      </ScrollScreen>
    );
  }

  const maxCop = Math.min(MAX_TOP_UP_COP, calculateRemainingAllowanceCop(wallet));
  const maxMessage =
    maxCop < MAX_TOP_UP_COP
      ? t('topUp.aboveMaxBalance', {
          maximum: formatCop(MAX_BALANCE_COP),
          amount: formatCop(maxCop),
        })
      : undefined;
  const hint =
    maxCop < MIN_TOP_UP_COP
      ? t('topUp.atMaxBalance')
      : t('amount.range', { minimum: formatCop(MIN_TOP_UP_COP), maximum: formatCop(maxCop) });

  return (
    <Form
      initialValues={{ amount: initialCop ? formatInteger(initialCop, language) : '' }}
      validationSchema={createAmountSchema(translator, {
        minCop: MIN_TOP_UP_COP,
        maxCop,
        maxMessage,
      })}
      onSubmit={(values) => submitTopUp({ amountCop: getAmountCop(values), paymentMethod })}
    >
      <FormScreen
        header={header}
        footer={
          <AmountPayButton
            label={t('topUp.title')}
            offlineMessage={t('topUp.offline')}
            mutation={mutation}
          />
        }
      >
        <PendingTopUps />
        <AmountField
          label={t('amount.label')}
          hint={hint}
          suggestedAmountsCop={SUGGESTED_AMOUNTS_COP.filter((amountCop) => amountCop <= maxCop)}
        />
        <Section title={t('checkout.payWith')}>
          <SegmentedControl
            options={PAYMENT_METHODS.map((value) => ({
              value,
              label: t(`topUp.methods.${value}`),
            }))}
            value={paymentMethod}
            onChange={setPaymentMethod}
          />
        </Section>
        <TopUpSummary wallet={wallet} />
        <Text variant="secondary" color="secondaryText" align="center">
          {t('topUp.terms')}
        </Text>
      </FormScreen>
    </Form>
  );
}
