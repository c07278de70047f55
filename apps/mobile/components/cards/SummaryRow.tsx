import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SplitRow } from '../layout/Flex';
import { Text, type TextProps } from '../typography/Text';

const VARIANTS = {
  item: { label: { variant: 'secondary', color: 'secondaryText' }, value: { variant: 'label' } },
  total: { label: { variant: 'heading' }, value: { variant: 'heading' } },
} satisfies Record<string, { label: TextProps; value: TextProps }>;

interface SummaryRowProps {
  label: string;
  value: string;
  variant?: keyof typeof VARIANTS;
}

/** A label and its value, as on a receipt. Place it in a `Panel`. */
export function SummaryRow({ label, value, variant = 'item' }: SummaryRowProps): ReactNode {
  return (
    <SplitRow accessible style={styles.row}>
      <Text {...VARIANTS[variant].label}>{label}</Text>
      <Text {...VARIANTS[variant].value} align="right">
        {value}
      </Text>
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
});
