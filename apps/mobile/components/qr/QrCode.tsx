import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { RADIUS, SPACING } from '../../constants/theme';
import { useTranslation } from '../../hooks';
import { useFullBrightness } from './useFullBrightness';

const MIN_SIZE = 240;
const MAX_SIZE = 340;
// Four modules of the smallest symbol that holds a UUID, which is 29 modules wide.
const QUIET_ZONE_RATIO = 4 / 29;

/** The inner width of a `PassCard` or a `Panel`. */
function useQrSize(): number {
  const { width } = useWindowDimensions();
  const availableWidth = width - 2 * (SPACING.gutter + SPACING.panelHorizontal);
  return Math.max(MIN_SIZE, Math.min(availableWidth, MAX_SIZE));
}

/** Reserves the space of a QR code. */
export function QrFrame({ children }: PropsWithChildren): ReactNode {
  const size = useQrSize();
  return <View style={[styles.frame, { width: size, minHeight: size }]}>{children}</View>;
}

/** Black on white in both themes. While it is visible, the screen stays awake at full brightness. */
export function QrCode({ payload }: { payload: string }): ReactNode {
  const { t } = useTranslation();
  const size = useQrSize();
  useFullBrightness();

  return (
    <View
      accessible
      accessibilityIgnoresInvertColors
      testID="qr-code"
      role="img"
      aria-label={t('qr.label')}
      style={styles.frame}
    >
      <QRCode
        value={payload}
        size={size}
        quietZone={size * QUIET_ZONE_RATIO}
        color="#000000"
        backgroundColor="#FFFFFF"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.medium,
    borderRadius: RADIUS.small,
    overflow: 'hidden',
  },
});
