import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import type { Gradient } from '../../constants/gradients';
import { useServices } from '../../hooks';

const FADE_IN_MS = 200;

interface PhotoProps {
  /** Absolute, or a path relative to the API address. */
  url: string | undefined;
  /** Shown while the photo loads, and when there is none. */
  gradient: Gradient;
  style: StyleProp<ViewStyle>;
}

/** A cached, decorative photo. `children` are drawn over it. */
export function Photo({
  url,
  gradient,
  style,
  children,
}: PropsWithChildren<PhotoProps>): ReactNode {
  const { apiBaseUrl } = useServices();
  const uri = url?.startsWith('/') ? apiBaseUrl.replace(/\/$/, '') + url : url;
  return (
    <LinearGradient colors={gradient} style={[styles.frame, style]}>
      {uri ? (
        <Image source={{ uri }} transition={FADE_IN_MS} style={StyleSheet.absoluteFill} />
      ) : null}
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
