import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MEDIA_COLORS, RADIUS, SPACING } from '../../constants/theme';
import { useAnnouncement, useTheme } from '../../hooks';
import { Column } from '../layout/Flex';
import { Icon, type IconName } from '../typography/Icon';
import { Text } from '../typography/Text';

const ICON_HEIGHT_RATIO = 0.16;

interface ScanResultOverlayProps {
  tone: 'success' | 'error' | 'neutral';
  icon: IconName;
  title: string;
  message?: string;
  footer?: ReactNode;
}

/** Covers a `ScannerScreen` with a result that reads at arm's length. `children` are its details. */
export function ScanResultOverlay({
  tone,
  icon,
  title,
  message,
  footer,
  children,
}: PropsWithChildren<ScanResultOverlayProps>): ReactNode {
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const padding = { paddingTop: insets.top, paddingBottom: insets.bottom + SPACING.medium };

  useAnnouncement(`${title}. ${message ?? ''}`);

  return (
    <Column
      aria-modal
      gap="small"
      style={[
        StyleSheet.absoluteFill,
        styles.overlay,
        padding,
        { backgroundColor: MEDIA_COLORS[tone] },
      ]}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <Icon name={icon} size={height * ICON_HEIGHT_RATIO} color="onMedia" />
        <Text
          variant="display"
          role="heading"
          color="onMedia"
          numberOfLines={1}
          adjustsFontSizeToFit
          allowFontScaling={false}
          style={styles.title}
        >
          {title}
        </Text>
        {message ? (
          <Text variant="headline" color="onMedia" align="center">
            {message}
          </Text>
        ) : null}
        {children ? (
          <Column gap="tiny" style={[styles.details, { backgroundColor: colors.mediaScrim }]}>
            {children}
          </Column>
        ) : null}
      </ScrollView>
      {footer}
    </Column>
  );
}

const styles = StyleSheet.create({
  overlay: { paddingHorizontal: SPACING.gutter },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.small },
  title: { fontSize: 48, lineHeight: 58 },
  details: {
    alignSelf: 'stretch',
    marginTop: SPACING.cardGap,
    borderRadius: RADIUS.card,
    padding: SPACING.panelHorizontal,
  },
});
