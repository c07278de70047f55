import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme, useTranslation } from '../../hooks';
import { rowStyles } from '../cards/ListRow';
import { Group, Panel } from '../cards/Panel';
import { usePassHeight } from '../cards/PassCard';
import { Column, Row } from '../layout/Flex';

const PULSE_DURATION_MS = 800;

/** Pulses its children, and announces them as one loading element. */
export function Skeleton({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.skeleton, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({
  width,
  height = 14,
}: {
  width: DimensionValue;
  height?: number;
}): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.block, { width, height, backgroundColor: colors.secondaryFill }]} />;
}

/** In the shape of passes or photo cards. */
export function CardSkeleton({ count = 1 }: { count?: number }): ReactNode {
  const height = usePassHeight();
  return (
    <Skeleton>
      {Array.from({ length: count }, (_, index) => (
        <Panel key={index} style={[styles.card, { height }]}>
          <Row>
            <SkeletonBlock width={38} height={38} />
            <SkeletonBlock width="40%" />
          </Row>
          <Column gap="small">
            <SkeletonBlock width="65%" height={22} />
            <SkeletonBlock width="45%" />
          </Column>
        </Panel>
      ))}
    </Skeleton>
  );
}

/** In the shape of a `Group` of `ListRow`s. */
export function RowSkeleton({ count = 4 }: { count?: number }): ReactNode {
  return (
    <Skeleton>
      <Group>
        {Array.from({ length: count }, (_, index) => (
          <View key={index} style={rowStyles.row}>
            <SkeletonBlock width={24} height={24} />
            <SkeletonBlock width={index % 2 === 0 ? '60%' : '45%'} />
          </View>
        ))}
      </Group>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.cardGap },
  block: { borderRadius: RADIUS.sheet },
  card: { justifyContent: 'space-between' },
});
