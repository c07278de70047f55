import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BRAND_GRADIENT } from '../../constants/gradients';
import { RADIUS } from '../../constants/theme';
import { Text } from '../ui';

const TEXT_VARIANTS = { regular: 'headline', large: 'display' } as const;

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words.map(([initial = '']) => initial.toUpperCase()).join('');
}

interface AvatarProps {
  name: string;
  size?: keyof typeof TEXT_VARIANTS;
}

export function Avatar({ name, size = 'regular' }: AvatarProps): ReactNode {
  return (
    <LinearGradient
      aria-hidden
      colors={BRAND_GRADIENT}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.avatar, styles[size]]}
    >
      <Text variant={TEXT_VARIANTS[size]} color="onMedia" allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
  regular: { width: 56, height: 56 },
  large: { width: 112, height: 112 },
});
