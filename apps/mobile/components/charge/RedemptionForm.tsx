import { MIN_PAYMENT_COP, type VoucherRedemptionRequest, type VoucherScan } from '@cocuyo/core';
import type { ReactNode } from 'react';
import { type IdempotentMutation, useTranslation } from '../../hooks';
import { AmountPayButton } from '../orders/AmountPayButton';
import {
  AmountField,
  Countdown,
  createAmountSchema,
  DetailHeader,
  Form,
  FormScreen,
  getAmountCop,
  Group,
  IconButton,
  ListRow,
  Text,
} from '../ui';

interface RedemptionFormProps {
  scan: VoucherScan;
  mutation: IdempotentMutation<VoucherRedemptionRequest, unknown>;
  onSubmit: (request: VoucherRedemptionRequest) => Promise<void>;
  onScanAgain: () => void;
}

export function RedemptionForm({
  scan,
  mutation,
  onSubmit,
  onScanAgain,
}: RedemptionFormProps): ReactNode {
  const translator = useTranslation();
  const { t, formatCop } = translator;
  const limits = {
    minCop: MIN_PAYMENT_COP,
    maxCop: scan.balanceCop,
    maxMessage: t('charge.aboveVoucher', { amount: formatCop(scan.balanceCop) }),
  };

  return (
    <Form
      initialValues={{ amount: '' }}
      validationSchema={createAmountSchema(translator, limits)}
      onSubmit={(values) => onSubmit({ scanId: scan.id, amountCop: getAmountCop(values) })}
    >
      <FormScreen
        header={
          <DetailHeader
            title={t('charge.redeemTitle')}
            actions={
              <IconButton
                icon="qrcode-scan"
                accessibilityLabel={t('charge.scanAgain')}
                isDisabled={mutation.isSubmitting}
                onPress={onScanAgain}
              />
            }
          />
        }
        footer={
          <AmountPayButton
            label={t('charge.redeem')}
            offlineMessage={t('charge.offline')}
            mutation={mutation}
          />
        }
      >
        <Group>
          <ListRow
            icon="wallet-giftcard"
            title={scan.holderName}
            subtitle={t('charge.voucherBalance', { amount: formatCop(scan.balanceCop) })}
          />
        </Group>
        <AmountField
          label={t('charge.redeemAmount')}
          suggestedAmountsCop={[scan.balanceCop]}
          autoFocus
        />
        <Countdown target={scan.expiresAt}>
          {(time) => (
            <Text variant="secondary" color={time ? 'secondaryText' : 'error'} align="center">
              {time ? t('charge.expiresIn', { time }) : t('charge.scanExpired')}
            </Text>
          )}
        </Countdown>
      </FormScreen>
    </Form>
  );
}
