import { CUFE_LENGTH, MAX_INVOICE_QR_LENGTH, parseInvoiceQr } from '@cocuyo/core';
import { useField } from 'formik';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../hooks';
import { Badge, Column, Group, Notice, Row, TextField } from '../ui';

/** Accepts a CUFE with any spaces or line breaks, and pasted text or a link that contains one. */
export function CufeField(): ReactNode {
  const { t } = useTranslation();
  const [{ value }] = useField<string>('raw');
  const isComplete = 'cufe' in parseInvoiceQr(value);
  const characterCount = isComplete ? CUFE_LENGTH : value.replace(/\s/g, '').length;

  return (
    <Column gap="small">
      <Group>
        <TextField
          name="raw"
          label={t('receipts.cufe')}
          icon="pound"
          multiline
          numberOfLines={4}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          maxLength={MAX_INVOICE_QR_LENGTH}
          returnKeyType="done"
        />
      </Group>
      <Row style={styles.counter}>
        <Badge
          tone={isComplete ? 'success' : 'neutral'}
          icon={isComplete ? 'check' : undefined}
          label={t('receipts.characterCount', { number: characterCount, total: CUFE_LENGTH })}
        />
      </Row>
      {!isComplete && <Notice icon="lightbulb-on-outline" message={t('receipts.cufeHint')} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  counter: { justifyContent: 'flex-end' },
});
