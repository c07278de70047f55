import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useTranslation } from '../../hooks';
import { Icon, type IconName, Surface, Text, Touchable } from '../ui';

interface Shortcut {
  icon: IconName;
  label: string;
  href: Href;
}

export function Shortcuts(): ReactNode {
  const { t } = useTranslation();
  const shortcuts: Shortcut[] = [
    { icon: 'wallet-plus-outline', label: t('topUp.title'), href: '/top-up' },
    { icon: 'qrcode-scan', label: t('payments.title'), href: '/pay' },
    { icon: 'receipt-text-plus-outline', label: t('receipts.scan'), href: '/scan-receipt' },
    { icon: 'compass-outline', label: t('explore.title'), href: '/explore' },
    { icon: 'chat-question-outline', label: t('ask.title'), href: '/ask' },
    { icon: 'table-chair', label: t('reservations.reserve'), href: '/reserve' },
  ];

  return (
    <View style={styles.grid}>
      {shortcuts.map(({ icon, label, href }) => (
        <Touchable key={icon} onPress={() => router.navigate(href)} style={styles.cell}>
          <Surface style={styles.tile}>
            <Icon name={icon} color="accent" />
            <Text variant="caption" align="center">
              {label}
            </Text>
          </Surface>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
  cell: { flexBasis: '30%', flexGrow: 1 },
  tile: { flexGrow: 1, alignItems: 'center', gap: 2, padding: 7 },
});
