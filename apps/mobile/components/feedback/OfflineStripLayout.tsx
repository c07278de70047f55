import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { MEDIA_COLORS, SPACING } from '../../constants/theme';
import {
  useAnnouncement,
  useAppSelector,
  useCurrentUser,
  useIsOnline,
  useTranslation,
} from '../../hooks';
import { Fill, Row } from '../layout/Flex';
import { Icon } from '../typography/Icon';
import { Text } from '../typography/Text';

const RECONNECTED_VISIBLE_MS = 2_000;

/** True while offline, and briefly afterwards. */
function useIsStripVisible(): boolean {
  const isOnline = useIsOnline();
  const [isVisible, setIsVisible] = useState(false);
  if (!isOnline && !isVisible) setIsVisible(true);

  useEffect(() => {
    if (!isOnline) return;
    const timer = setTimeout(() => setIsVisible(false), RECONNECTED_VISIBLE_MS);
    return () => clearTimeout(timer);
  }, [isOnline]);

  return isVisible;
}

/** Shows the Offline strip above `children`. While visible, the strip takes the top inset. */
export function OfflineStripLayout({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const user = useCurrentUser();
  const hasDoorManifest = useAppSelector((state) => state.door.soldCount > 0);
  const isOnline = useIsOnline();
  const isVisible = useIsStripVisible();
  const backgroundColor = isOnline ? MEDIA_COLORS.success : MEDIA_COLORS.neutral;
  const status = t(isOnline ? 'common.backOnline' : 'common.offline');
  useAnnouncement(isVisible ? status : undefined);

  return (
    <Fill>
      {isVisible && (
        <View style={{ backgroundColor, paddingTop: insets.top }}>
          <StatusBar style="light" />
          <Row accessible gap="small" style={styles.strip}>
            <Icon
              name={isOnline ? 'cloud-check-outline' : 'cloud-off-outline'}
              size={16}
              color="onMedia"
            />
            <Text variant="label" color="onMedia">
              {status}
            </Text>
            {user && !isOnline && (
              <Text variant="caption" color="onMedia">
                {t(hasDoorManifest ? 'door.offline.stripHint' : 'common.offlineHint')}
              </Text>
            )}
          </Row>
        </View>
      )}
      <SafeAreaInsetsContext value={isVisible ? { ...insets, top: 0 } : insets}>
        <Fill>{children}</Fill>
      </SafeAreaInsetsContext>
    </Fill>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: 0,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: 6,
  },
});
