import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { type ColorName, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks';
import { Icon, type IconName } from '../typography/Icon';
import { Text } from '../typography/Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'text' | 'onMedia';

const VARIANTS: Record<ButtonVariant, { foreground: ColorName; background?: ColorName }> = {
  primary: { foreground: 'onAccent', background: 'accentFill' },
  secondary: { foreground: 'text', background: 'secondaryFill' },
  destructive: { foreground: 'error', background: 'errorTint' },
  text: { foreground: 'accent' },
  onMedia: { foreground: 'onAccent', background: 'onMedia' },
};

const LABEL_VARIANTS = { regular: 'bodyStrong', compact: 'label' } as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: keyof typeof LABEL_VARIANTS;
  icon?: IconName;
  /** Replaces `label` for screen readers when several buttons share one label. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  accessibilityLabel = label,
  isDisabled,
  isLoading,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[size], background && { backgroundColor: colors[background] }]}
    >
      {isLoading ? (
        <ActivityIndicator size={18} color={colors[foreground]} />
      ) : (
        icon && <Icon name={icon} size={20} color={foreground} />
      )}
      <Text variant={LABEL_VARIANTS[size]} color={foreground} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    paddingVertical: SPACING.small,
  },
  regular: { minHeight: 52, borderRadius: RADIUS.card, paddingHorizontal: SPACING.large },
  compact: {
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.pill,
    paddingHorizontal: SPACING.cardGap,
  },
  label: { flexShrink: 1 },
});
