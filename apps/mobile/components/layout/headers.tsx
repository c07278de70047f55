import { router } from 'expo-router';
import { createContext, type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';
import { useTranslation } from '../../hooks';
import { IconButton } from '../buttons/IconButton';
import { MAX_TITLE_FONT_SCALE, Text } from '../typography/Text';
import { Fill, Row } from './Flex';

const COLLAPSE_DISTANCE = 32;

export const ScrollOffsetContext = createContext<SharedValue<number> | null>(null);

interface HeaderProps {
  title: string;
  /** `IconButton`s at the trailing edge. */
  actions?: ReactNode;
}

/** Goes to the first screen when there is no history, as after a deep link. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** The header of a tab. On scroll, its title rises and fades into a compact one. */
export function LargeTitleHeader({ title, actions }: HeaderProps): ReactNode {
  const scrollOffset = use(ScrollOffsetContext);
  const largeTitleStyle = useAnimatedStyle(() => {
    const progress = interpolate(
      scrollOffset?.get() ?? 0,
      [0, COLLAPSE_DISTANCE / 2],
      [0, 1],
      'clamp',
    );
    return { opacity: 1 - progress, transform: [{ translateY: -SPACING.medium * progress }] };
  });
  const compactTitleStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      scrollOffset?.get() ?? 0,
      [COLLAPSE_DISTANCE / 2, COLLAPSE_DISTANCE],
      [0, 1],
      'clamp',
    ),
  }));

  return (
    <Row gap="small" style={styles.header}>
      <Fill>
        <Animated.View style={largeTitleStyle}>
          <Text
            variant="title"
            role="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          >
            {title}
          </Text>
        </Animated.View>
        <Animated.View
          aria-hidden
          style={[StyleSheet.absoluteFill, styles.compactTitle, compactTitleStyle]}
        >
          <Text variant="heading" numberOfLines={1} maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
            {title}
          </Text>
        </Animated.View>
      </Fill>
      {actions}
    </Row>
  );
}

/** The header of a pushed screen. */
export function DetailHeader({ title, actions }: HeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="small" style={styles.header}>
      <IconButton
        icon="chevron-left"
        accessibilityLabel={t('common.back')}
        onPress={navigateBack}
      />
      <Fill>
        <Text
          variant="heading"
          role="heading"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        >
          {title}
        </Text>
      </Fill>
      {actions ?? <View style={styles.actionPlaceholder} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 64, paddingHorizontal: SPACING.gutter },
  compactTitle: { justifyContent: 'center' },
  actionPlaceholder: { width: MIN_TOUCH_SIZE },
});
