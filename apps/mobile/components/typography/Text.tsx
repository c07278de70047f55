import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { type ColorName, type TextVariant, TYPOGRAPHY } from '../../constants/theme';
import { useTheme } from '../../hooks';

export const MAX_FONT_SCALE = 2;
/** For a title that shares its line with icons or buttons. */
export const MAX_TITLE_FONT_SCALE = 1.4;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TYPOGRAPHY[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
