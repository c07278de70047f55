import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import type { Gradient } from '../../constants/gradients';
import { RADIUS } from '../../constants/theme';
import { useTheme } from '../../hooks';
import { Icon, type IconName } from '../typography/Icon';

const WIDTH = 220;
const HEIGHT = 160;

const GRADIENTS = {
  accent: ['#FFA726', '#C2410C'],
  success: ['#3CBF77', '#0B5E3A'],
  error: ['#F0655B', '#8E1B2B'],
} satisfies Record<string, Gradient>;

const PARTICLES = [
  { cx: 28, cy: 52, r: 3 },
  { cx: 52, cy: 138, r: 2 },
  { cx: 84, cy: 14, r: 1.5 },
  { cx: 186, cy: 30, r: 3.5 },
  { cx: 198, cy: 112, r: 2 },
];

export interface IllustrationProps {
  icon: IconName;
  tone?: keyof typeof GRADIENTS;
}

/** Two tilted passes in a glow, among fireflies. */
export function Illustration({ icon, tone = 'accent' }: IllustrationProps): ReactNode {
  const { colors } = useTheme();
  const glowId = useId();
  const gradient = GRADIENTS[tone];
  const [glowColor] = gradient;

  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width={WIDTH} height={HEIGHT} style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient id={glowId}>
            <Stop offset="0" stopColor={glowColor} stopOpacity={0.6} />
            <Stop offset="1" stopColor={glowColor} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={WIDTH / 2} cy={HEIGHT / 2} r={HEIGHT / 2} fill={`url(#${glowId})`} />
        {PARTICLES.map((particle) => (
          <Circle key={particle.cx} {...particle} r={particle.r * 4} fill={`url(#${glowId})`} />
        ))}
        {PARTICLES.map((particle) => (
          <Circle key={particle.cx} {...particle} fill={glowColor} />
        ))}
      </Svg>
      <View
        style={[
          styles.pass,
          styles.backPass,
          { backgroundColor: colors.surface, borderColor: colors.border },
        ]}
      />
      <LinearGradient
        colors={gradient}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={[styles.pass, styles.frontPass]}
      >
        <Icon name={icon} size={36} color="onMedia" />
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: {
    width: WIDTH,
    height: HEIGHT,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  pass: { width: 112, height: 72, borderRadius: RADIUS.small },
  backPass: {
    position: 'absolute',
    borderWidth: 1,
    transform: [{ rotate: '10deg' }, { translateX: 8 }],
  },
  frontPass: { alignItems: 'center', justifyContent: 'center', transform: [{ rotate: '-7deg' }] },
});
