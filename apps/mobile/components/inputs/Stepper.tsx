import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useServices, useTranslation } from '../../hooks';
import { IconButton } from '../buttons/IconButton';
import { Row } from '../layout/Flex';
import { Text } from '../typography/Text';

interface StepperProps {
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ value, min, max, onChange }: StepperProps): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();

  function changeValue(nextValue: number): void {
    haptics.playSelection();
    AccessibilityInfo.announceForAccessibility(String(nextValue));
    onChange(nextValue);
  }

  return (
    <Row gap="tiny">
      <IconButton
        icon="minus"
        accessibilityLabel={t('common.decrease')}
        isDisabled={value <= min}
        onPress={() => changeValue(value - 1)}
      />
      <Text variant="heading" align="center" style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon="plus"
        accessibilityLabel={t('common.increase')}
        isDisabled={value >= max}
        onPress={() => changeValue(value + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 32 },
});
