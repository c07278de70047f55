import { formatInteger } from '@cocuyo/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { COLORS, RADIUS, SPACING } from '../../constants/theme';
import { useAppSelector, useTranslation } from '../../hooks';
import { Column, Text } from '../ui';
import { SyncStatus } from './SyncStatus';

export function DoorStatusPanel(): ReactNode {
  const { t, language } = useTranslation();
  const { refreshedAt, admittedCount, soldCount } = useAppSelector((state) => state.door);

  return (
    <Column accessible gap="tiny" style={styles.panel}>
      {refreshedAt !== null && (
        <Text variant="headline" color="onMedia" align="center" style={styles.counter}>
          {t('door.counter', {
            admitted: formatInteger(admittedCount, language),
            sold: formatInteger(soldCount, language),
          })}
        </Text>
      )}
      <SyncStatus />
    </Column>
  );
}

const styles = StyleSheet.create({
  // Dark in both themes, because it covers the camera.
  panel: {
    borderWidth: 1,
    borderRadius: RADIUS.card,
    borderColor: COLORS.dark.border,
    backgroundColor: COLORS.dark.surface,
    padding: SPACING.medium,
  },
  counter: { fontVariant: ['tabular-nums'] },
});
