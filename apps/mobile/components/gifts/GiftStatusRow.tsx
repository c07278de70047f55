import { formatBogotaDateTime, type Gift, type GiftStatus } from '@cocuyo/core';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING, type Tone } from '../../constants/theme';
import { useTranslation } from '../../hooks';
import { Badge, Column, Row, Text } from '../ui';

const STATUS_TONES: Record<GiftStatus, Tone> = {
  sent: 'accent',
  claimed: 'success',
  declined: 'neutral',
  cancelled: 'neutral',
  expired: 'neutral',
};

interface GiftStatusRowProps {
  gift: Gift;
  /** Names the other person. */
  label: string;
}

/** A row of a `Group`. `children` are the gift's actions. */
export function GiftStatusRow({
  gift,
  label,
  children,
}: PropsWithChildren<GiftStatusRowProps>): ReactNode {
  const { t, language } = useTranslation();

  return (
    <Column gap="small" style={styles.container}>
      <Row gap="small" style={styles.heading}>
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        <Badge tone={STATUS_TONES[gift.status]} label={t(`gifts.statuses.${gift.status}`)} />
      </Row>
      {gift.status === 'sent' && (
        <Text variant="secondary" color="secondaryText">
          {t('gifts.pendingUntil', { deadline: formatBogotaDateTime(gift.expiresAt, language) })}
        </Text>
      )}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.panelHorizontal, paddingVertical: SPACING.medium },
  heading: { flexWrap: 'wrap', justifyContent: 'space-between' },
  label: { flexShrink: 1 },
});
