import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { type PropsWithChildren, type ReactNode, use } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks';
import { Divider } from '../cards/Panel';
import { Column, Fill } from './Flex';
import { ScrollOffsetContext } from './headers';

export interface ScreenProps {
  /** A `LargeTitleHeader` or a `DetailHeader`, and anything else that does not scroll. */
  header?: ReactNode;
  /** The main action, fixed at the bottom. */
  footer?: ReactNode;
}

/** The tab bar already covers the bottom inset of a tab's screen. */
function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  return use(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;
}

/** Returns the padding of scrolling content, which runs under the home bar unless there is a footer. */
export function useContentStyle({ footer }: ScreenProps): ViewStyle {
  const bottomInset = useBottomInset();
  return { ...styles.content, paddingBottom: SPACING.large + (footer ? 0 : bottomInset) };
}

export function ScreenFooter({ children }: PropsWithChildren): ReactNode {
  const { colors } = useTheme();
  const paddingBottom = useBottomInset() + SPACING.medium;
  return (
    <Column
      gap="small"
      style={[
        styles.footer,
        { paddingBottom, borderColor: colors.border, backgroundColor: colors.background },
      ]}
    >
      {children}
    </Column>
  );
}

/** A screen whose content does not scroll, such as a map. The other scaffolds are built on it. */
export function Screen({
  header,
  footer,
  scrollOffset,
  children,
}: PropsWithChildren<ScreenProps & { scrollOffset?: SharedValue<number> }>): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const dividerStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset?.get() ?? 0, [0, SPACING.medium], [0, 1], 'clamp'),
  }));

  return (
    <Fill style={{ backgroundColor: colors.background, paddingTop: insets.top }}>
      <ScrollOffsetContext value={scrollOffset ?? null}>{header}</ScrollOffsetContext>
      <Animated.View style={dividerStyle}>
        <Divider />
      </Animated.View>
      <Fill>{children}</Fill>
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </Fill>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.cardGap,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.tiny,
  },
  footer: {
    borderTopWidth: StyleSheet.hairlineWidth,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.medium,
  },
});
