import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Gradient } from '../../constants/gradients';
import { PASS_ASPECT_RATIO, RADIUS, SPACING } from '../../constants/theme';
import { Touchable } from '../buttons/Touchable';
import { Fill, Row } from '../layout/Flex';
import { Icon, type IconName } from '../typography/Icon';
import { MAX_TITLE_FONT_SCALE, Text } from '../typography/Text';

const SHEEN: Gradient = ['rgba(255, 255, 255, 0.1)', 'rgba(255, 255, 255, 0)'];
const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };
const MAX_PASS_HEIGHT = 260;

interface PassCardProps {
  gradient: Gradient;
  icon: IconName;
  title: string;
  subtitle?: string;
  /** Shown at the top right, typically a `Badge` with the `onMedia` tone. */
  badge?: ReactNode;
  onPress?: () => void;
}

/** The height of a full-width pass. A pass grows beyond it when its content needs to. */
export function usePassHeight(): number {
  const { width } = useWindowDimensions();
  return Math.min((width - 2 * SPACING.gutter) / PASS_ASPECT_RATIO, MAX_PASS_HEIGHT);
}

/** A ticket, a voucher or the balance. `children` sit at the bottom and use the `onMedia` color. */
export function PassCard({
  gradient,
  icon,
  title,
  subtitle,
  badge,
  onPress,
  children,
}: PropsWithChildren<PassCardProps>): ReactNode {
  const minHeight = usePassHeight();
  const card = (
    <LinearGradient
      colors={gradient}
      start={TOP_LEFT}
      end={BOTTOM_RIGHT}
      style={[styles.card, { minHeight }]}
    >
      <LinearGradient
        colors={SHEEN}
        start={TOP_LEFT}
        end={BOTTOM_RIGHT}
        style={[styles.sheen, styles.outerSheen]}
      />
      <LinearGradient
        colors={SHEEN}
        start={TOP_LEFT}
        end={BOTTOM_RIGHT}
        style={[styles.sheen, styles.innerSheen]}
      />
      <View style={[StyleSheet.absoluteFill, styles.edge]} />
      <Row>
        <View style={styles.logoDisc}>
          <Icon name={icon} size={20} color="onAccent" />
        </View>
        <Fill>
          <Text
            variant="bodyStrong"
            color="onMedia"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="onMedia" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </Fill>
        {badge}
      </Row>
      {children}
    </LinearGradient>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.shadow}>
      {card}
    </Touchable>
  ) : (
    card
  );
}

const styles = StyleSheet.create({
  card: {
    justifyContent: 'space-between',
    gap: SPACING.medium,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
    paddingHorizontal: SPACING.panelHorizontal,
    paddingVertical: SPACING.panelVertical,
  },
  shadow: { borderRadius: RADIUS.card, boxShadow: '0 6px 14px rgba(0, 0, 0, 0.16)' },
  sheen: { position: 'absolute', borderRadius: RADIUS.pill },
  outerSheen: { width: 360, height: 360, right: -170, bottom: -190 },
  innerSheen: { width: 220, height: 220, right: -100, bottom: -120 },
  edge: {
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: 'rgba(255, 255, 255, 0.12)',
    borderTopColor: 'rgba(255, 255, 255, 0.3)',
    borderLeftColor: 'rgba(255, 255, 255, 0.3)',
  },
  logoDisc: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: 'rgba(255, 255, 255, 0.92)',
  },
});
