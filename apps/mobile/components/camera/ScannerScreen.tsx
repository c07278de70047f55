import { StatusBar } from 'expo-status-bar';
import { Children, type PropsWithChildren, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MEDIA_COLORS, RADIUS, SPACING } from '../../constants/theme';
import {
  useIsScreenVisible,
  usePermission,
  useServices,
  useTheme,
  useTranslation,
} from '../../hooks';
import { IconButton } from '../buttons/IconButton';
import { EmptyState } from '../feedback/EmptyState';
import { Column, Fill, Row } from '../layout/Flex';
import { DetailHeader, navigateBack } from '../layout/headers';
import { ScrollScreen } from '../layout/ScrollScreen';
import { MAX_TITLE_FONT_SCALE, Text } from '../typography/Text';
import { PermissionPrimer } from './PermissionPrimer';
import { ScannerFrame } from './ScannerFrame';

/** A code must be out of view this long before reading it again counts as a new scan. */
export const RESCAN_GAP_MS = 2_000;

interface ScannerScreenProps {
  title: string;
  instruction: string;
  /** Why the app needs the camera, for the permission primer. */
  permissionReason: string;
  /** Called repeatedly for as long as a QR code is in view. */
  onScan: (payload: string) => void;
  /** Shown above `footer`, and only over the camera. */
  statusPanel?: ReactNode;
  /** An alternative to scanning, such as manual entry. It is also shown without a camera. */
  footer?: ReactNode;
}

/** A QR scanner that holds the camera only while visible. `children` are drawn over it. */
export function ScannerScreen({
  title,
  instruction,
  permissionReason,
  onScan,
  statusPanel,
  footer,
  children,
}: PropsWithChildren<ScannerScreenProps>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { camera } = useServices();
  const insets = useSafeAreaInsets();
  const permission = usePermission(camera);
  const isVisible = useIsScreenVisible();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const hasOverlay = Children.toArray(children).length > 0;

  if (permission.status && permission.status !== 'granted') {
    return (
      <ScrollScreen header={<DetailHeader title={title} />} footer={footer}>
        <PermissionPrimer
          permission={permission}
          illustration="camera"
          title={t('scanner.primerTitle')}
          reason={permissionReason}
        />
      </ScrollScreen>
    );
  }

  if (hasCameraFailed) {
    return (
      <ScrollScreen header={<DetailHeader title={title} />} footer={footer}>
        <EmptyState
          illustration="camera"
          title={t('scanner.failedTitle')}
          message={t('scanner.failedMessage')}
          action={{ label: t('common.retry'), onPress: () => setHasCameraFailed(false) }}
        />
      </ScrollScreen>
    );
  }

  return (
    <Fill style={styles.screen}>
      {isVisible && <StatusBar style="light" />}
      {isVisible && permission.status === 'granted' && (
        <camera.Viewfinder
          isTorchOn={isTorchOn}
          onScan={onScan}
          onError={() => setHasCameraFailed(true)}
        />
      )}
      <View
        // Android ignores the overlay's `aria-modal`.
        aria-hidden={hasOverlay}
        collapsable={false}
        style={[
          styles.controls,
          { paddingTop: insets.top, paddingBottom: insets.bottom + SPACING.medium },
        ]}
      >
        <Row gap="small" style={styles.header}>
          <IconButton
            variant="onMedia"
            icon="chevron-left"
            accessibilityLabel={t('common.back')}
            onPress={navigateBack}
          />
          <Fill>
            <Text
              variant="heading"
              role="heading"
              color="onMedia"
              align="center"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
            >
              {title}
            </Text>
          </Fill>
          <IconButton
            variant={isTorchOn ? 'primary' : 'onMedia'}
            icon={isTorchOn ? 'flashlight' : 'flashlight-off'}
            accessibilityLabel={t(isTorchOn ? 'scanner.torchOff' : 'scanner.torchOn')}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </Row>
        <Column gap="large" style={styles.target}>
          <ScannerFrame />
          <Text
            variant="label"
            color="onMedia"
            align="center"
            style={[styles.instruction, { backgroundColor: colors.mediaControl }]}
          >
            {instruction}
          </Text>
        </Column>
        <Column gap="small">
          {statusPanel}
          {footer}
        </Column>
      </View>
      {children}
    </Fill>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: MEDIA_COLORS.camera },
  controls: { flex: 1, paddingHorizontal: SPACING.gutter, pointerEvents: 'box-none' },
  header: { minHeight: 64 },
  target: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  instruction: {
    borderRadius: RADIUS.card,
    overflow: 'hidden',
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.small,
  },
});
