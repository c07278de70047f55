import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type ColorName, MIN_TOUCH_SIZE, RADIUS } from '../../constants/theme';
import { useTheme } from '../../hooks';
import { Icon, type IconName } from '../typography/Icon';
import { Touchable } from './Touchable';

type IconButtonVariant = 'secondary' | 'primary' | 'plain' | 'onMedia';

const VARIANTS: Record<IconButtonVariant, { foreground: ColorName; background?: ColorName }> = {
  secondary: { foreground: 'icon', background: 'secondaryFill' },
  primary: { foreground: 'onAccent', background: 'accentFill' },
  plain: { foreground: 'icon' },
  onMedia: { foreground: 'onMedia', background: 'mediaControl' },
};

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'secondary',
  isDisabled,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, background && { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
