import { MAX_PAYMENT_COP, MIN_PAYMENT_COP } from '@cocuyo/core';
import { router } from 'expo-router';
import type { FormikHelpers } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from '../../hooks';
import { useCreateBillMutation } from '../../store/chargeApi';
import { AmountPayButton } from '../orders/AmountPayButton';
import {
  AmountField,
  type AmountValues,
  createAmountSchema,
  DetailHeader,
  Form,
  FormScreen,
  getAmountCop,
  Group,
  ListRow,
} from '../ui';
import { OpenBillLink } from './OpenBillLink';
import { LatestPayments } from './TonightsPayments';
import { useOpenBills } from './useOpenBills';

export function ChargeScreen(): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const [createBill, { error, isLoading }] = useCreateBillMutation();
  const { billIds, addBill, removeBill } = useOpenBills();

  async function submitBill(
    values: AmountValues,
    { resetForm }: FormikHelpers<AmountValues>,
  ): Promise<void> {
    const { data: bill } = await createBill({ totalCop: getAmountCop(values) });
    if (!bill) return;
    addBill(bill.id);
    resetForm();
    router.navigate(`/charge/bills/${bill.id}`);
  }

  return (
    <Form
      initialValues={{ amount: '' }}
      validationSchema={createAmountSchema(translator, {
        minCop: MIN_PAYMENT_COP,
        maxCop: MAX_PAYMENT_COP,
      })}
      onSubmit={submitBill}
    >
      <FormScreen
        header={<DetailHeader title={t('charge.title')} />}
        footer={
          <AmountPayButton
            label={t('charge.title')}
            offlineMessage={t('charge.offline')}
            mutation={{ error, isSubmitting: isLoading }}
          />
        }
      >
        <AmountField label={t('charge.billTotal')} hint={t('charge.billHint')} />
        <Group>
          <ListRow
            icon="qrcode-scan"
            title={t('charge.scan')}
            subtitle={t('charge.scanHint')}
            onPress={() => router.navigate('/charge/scan')}
          />
        </Group>
        {billIds.map((billId) => (
          <OpenBillLink key={billId} billId={billId} onClosed={() => removeBill(billId)} />
        ))}
        <LatestPayments />
      </FormScreen>
    </Form>
  );
}
