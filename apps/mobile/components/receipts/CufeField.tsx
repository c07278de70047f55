import { CUFE_LENGTH, MAX_INVOICE_QR_LENGTH, parseInvoiceQr } from '@cocuyo/core';
import { useField } from 'formik';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useTranslation } from '../../hooks';
import { Badge, Column, Fill, Group, Row, Text, TextField } from '../ui';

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
          scrollEnabled={false}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          maxLength={MAX_INVOICE_QR_LENGTH}
          returnKeyType="done"
        />
      </Group>
      <Row style={styles.hint}>
        <Fill>
          <Text variant="secondary" color="secondaryText">
            {t('receipts.cufeHint')}
          </Text>
        </Fill>
        <Badge
          tone={isComplete ? 'success' : 'neutral'}
          icon={isComplete ? 'check' : undefined}
          label={t('common.pageOf', { number: characterCount, total: CUFE_LENGTH })}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  hint: { alignItems: 'flex-start', paddingLeft: SPACING.panelHorizontal },
});
