import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks';
import { Icon, type IconName } from '../typography/Icon';
import { Text } from '../typography/Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  isSelected?: boolean;
}

export function Chip({ label, onPress, icon, isSelected }: ChipProps): ReactNode {
  const { colors } = useTheme();
  const foreground = isSelected ? 'background' : 'text';
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={styles.touchArea}
    >
      <View
        style={[styles.chip, { backgroundColor: isSelected ? colors.text : colors.secondaryFill }]}
      >
        {icon && <Icon name={icon} size={18} color={foreground} />}
        <Text variant="label" color={foreground}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** A line of chips that scrolls to the screen's edges. Place it directly in a screen's content. */
export function ChipRow({ children }: PropsWithChildren): ReactNode {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  touchArea: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingVertical: SPACING.tiny },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.medium,
    paddingVertical: SPACING.small,
    borderRadius: RADIUS.pill,
  },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.gutter },
  rowContent: { gap: SPACING.small, paddingHorizontal: SPACING.gutter },
});
