import type { ReceiptClaim } from '@cocuyo/core';
import {
  confirmClaimRequestSchema,
  MANAGER_REJECTION_CODES,
  rejectClaimRequestSchema,
} from '@cocuyo/core/schemas';
import { Anchor, Code, NativeSelect, Text, TextInput } from '@mantine/core';
import type { ReactNode } from 'react';
import { apiClient } from '../../api/apiClient';
import { showSuccess } from '../../components/notifications';
import { AmountInput } from '../../forms/AmountInput';
import { Form } from '../../forms/Form';
import {
  formatDateTimeField,
  parseDateTimeField,
  parseIntegerField,
} from '../../forms/parseFields';
import { useApiForm } from '../../forms/useApiForm';
import { useTranslator } from '../../locales/useTranslator';

interface ClaimFormProps {
  claim: ReceiptClaim;
  onClose: () => void;
}

function InvoiceReference({ claim }: { claim: ReceiptClaim }): ReactNode {
  const { t } = useTranslator();
  return (
    <div>
      <Code block>CUFE {claim.cufe}</Code>
      <Anchor href={claim.officialUrl} target="_blank" rel="noreferrer" size="sm" fw={500}>
        {t('claims.openAtDian')}
      </Anchor>
    </div>
  );
}

export function ConfirmClaimForm({ claim, onClose }: ClaimFormProps): ReactNode {
  const { t, formatInteger } = useTranslator();
  const claimedIssueTime = formatDateTimeField(claim.issuedAt);
  const form = useApiForm({
    initialValues: { totalCop: formatInteger(claim.totalCop), issuedAt: claimedIssueTime },
    schema: confirmClaimRequestSchema,
    parseValues: ({ totalCop, issuedAt }) => ({
      totalCop: parseIntegerField(totalCop),
      issuedAt: issuedAt === claimedIssueTime ? undefined : parseDateTimeField(issuedAt),
    }),
    sendRequest: (request, config) =>
      apiClient.post(`/manage/receipt-claims/${claim.id}/confirm`, request, config),
    onSuccess() {
      showSuccess(t('claims.confirmedNotice'));
      onClose();
    },
  });

  return (
    <Form form={form} submitLabel={t('claims.confirm')}>
      <Text>{t('claims.confirmHint')}</Text>
      <InvoiceReference claim={claim} />
      <AmountInput label={t('common.total')} {...form.fields.getInputProps('totalCop')} />
      <TextInput
        type="datetime-local"
        label={t('claims.issuedAt')}
        description={t('common.bogotaTime')}
        {...form.fields.getInputProps('issuedAt')}
      />
    </Form>
  );
}

export function RejectClaimForm({ claim, onClose }: ClaimFormProps): ReactNode {
  const { t } = useTranslator();
  // A venue cannot disown an invoice that it uploaded.
  const reasons = MANAGER_REJECTION_CODES.filter(
    (code) => code !== 'unknown_invoice' || claim.taxStatus === 'unknown',
  );
  const form = useApiForm({
    initialValues: { reason: reasons[0] },
    schema: rejectClaimRequestSchema,
    sendRequest: (request, config) =>
      apiClient.post(`/manage/receipt-claims/${claim.id}/reject`, request, config),
    onSuccess() {
      showSuccess(t('claims.rejectedNotice'));
      onClose();
    },
  });

  return (
    <Form form={form} submitLabel={t('claims.reject')}>
      <Text>{t('claims.rejectHint')}</Text>
      <InvoiceReference claim={claim} />
      <NativeSelect
        label={t('claims.reason')}
        data={reasons.map((value) => ({ value, label: t(`claims.reasons.${value}`) }))}
        {...form.fields.getInputProps('reason')}
      />
    </Form>
  );
}
