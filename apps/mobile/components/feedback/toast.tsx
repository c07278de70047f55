import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { RADIUS, SPACING } from '../../constants/theme';
import { NoticeContent } from './Notice';

type ToastTone = 'success' | 'error';

const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

function renderToast(tone: ToastTone, message = ''): ReactNode {
  return (
    <View style={styles.toast}>
      <NoticeContent tone={tone} message={message} />
    </View>
  );
}

// The library renders a toast without text, off screen, before the first one is shown.
const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => (text1 ? renderToast('success', text1) : null),
  error: ({ text1 }) => renderToast('error', text1),
};

export function showToast(tone: ToastTone, message: string): void {
  Toast.show({ type: tone, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  const animationConfig = useReducedMotion() ? NO_ANIMATION : undefined;
  return (
    <Toast
      config={TOAST_CONFIG}
      animationConfig={animationConfig}
      topOffset={insets.top + SPACING.small}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: SPACING.gutter,
    borderRadius: RADIUS.card,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.25)',
  },
});
