import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme, useTranslation } from '../../hooks';
import { useGetNotificationsInfiniteQuery } from '../../store/notificationsApi';
import { flattenPages } from '../../store/pagination';
import { IconButton, Text } from '../ui';

const MAX_SHOWN_COUNT = 9;

export function NotificationBell(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const notifications = flattenPages(useGetNotificationsInfiniteQuery().data) ?? [];
  const count = notifications.filter(({ readAt }) => readAt === null).length;

  return (
    <View>
      <IconButton
        icon="bell-outline"
        accessibilityLabel={
          count > 0 ? t('notifications.unreadCount', { count }) : t('notifications.title')
        }
        onPress={() => router.navigate('/notifications')}
      />
      {count > 0 && (
        <View aria-hidden style={[styles.badge, { backgroundColor: colors.accentFill }]}>
          <Text variant="caption" color="onAccent" allowFontScaling={false}>
            {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -2,
    right: -2,
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.tiny,
    borderRadius: RADIUS.pill,
    pointerEvents: 'none',
  },
});
