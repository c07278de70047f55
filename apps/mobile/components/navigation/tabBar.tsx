import type { BottomTabNavigationOptions } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FONTS, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks';
import { Icon, type IconName } from '../ui';

const TAB_BAR_HEIGHT = 60;
// Below this window width, the longest Spanish label fits only in a smaller font.
const NARROW_WINDOW_WIDTH = 360;

type WithOutline<Name> = Name extends `${infer FilledName}-outline` ? FilledName : never;

/** Returns a `tabBarIcon` that is filled when selected and outlined otherwise. */
export function createTabIcon(
  name: Extract<WithOutline<IconName>, IconName>,
): BottomTabNavigationOptions['tabBarIcon'] {
  return function TabIcon({ focused }): ReactNode {
    return focused ? (
      <Icon name={name} size={25} color="accent" />
    ) : (
      <Icon name={`${name}-outline`} size={25} color="secondaryText" />
    );
  };
}

export function useTabBarOptions(): BottomTabNavigationOptions {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  return {
    headerShown: false,
    tabBarActiveTintColor: colors.accent,
    tabBarInactiveTintColor: colors.secondaryText,
    tabBarAllowFontScaling: false,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: [styles.label, isNarrow && styles.narrowLabel],
    tabBarStyle: [
      styles.bar,
      {
        height: TAB_BAR_HEIGHT + insets.bottom,
        backgroundColor: colors.surface,
        borderColor: colors.border,
      },
    ],
  };
}

const styles = StyleSheet.create({
  bar: { paddingTop: SPACING.tiny },
  label: {
    fontFamily: FONTS.medium,
    fontSize: 11,
    lineHeight: 14,
    marginHorizontal: -SPACING.tiny,
  },
  narrowLabel: { fontSize: 10 },
});
