import { formatNotification, type InboxNotification, type NotificationType } from '@cocuyo/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, type Tone, TONES } from '../../constants/theme';
import { useTheme, useTranslation } from '../../hooks';
import { getNotificationRoute } from '../../notifications/notificationRoutes';
import { Column, Fill, Icon, type IconName, Panel, Row, Text, Touchable } from '../ui';
import { openNotificationRoute } from './openNotificationRoute';

const APPEARANCES: Record<NotificationType, { icon: IconName; tone: Tone }> = {
  gift_received: { icon: 'gift-outline', tone: 'accent' },
  gift_claimed: { icon: 'gift-open-outline', tone: 'accent' },
  gift_accepted: { icon: 'gift-open-outline', tone: 'success' },
  gift_declined: { icon: 'gift-off-outline', tone: 'neutral' },
  gift_expired: { icon: 'clock-remove-outline', tone: 'neutral' },
  reservation_confirmed: { icon: 'silverware-fork-knife', tone: 'success' },
  reservation_declined: { icon: 'silverware-fork-knife', tone: 'error' },
  event_cancelled: { icon: 'calendar-remove-outline', tone: 'error' },
  event_rescheduled: { icon: 'calendar-clock-outline', tone: 'accent' },
  ticket_refunded: { icon: 'cash-refund', tone: 'success' },
  card_refunded: { icon: 'credit-card-refund-outline', tone: 'neutral' },
};

interface NotificationCardProps {
  notification: InboxNotification;
  isNew: boolean;
}

export function NotificationCard({ notification, isNew }: NotificationCardProps): ReactNode {
  const { t, language, formatDateTime } = useTranslation();
  const { colors } = useTheme();
  const { title, body } = formatNotification(notification, language);
  const { icon, tone } = APPEARANCES[notification.content.type];

  return (
    <Touchable onPress={() => openNotificationRoute(getNotificationRoute(notification))}>
      <Panel style={styles.card}>
        <View style={[styles.iconDisc, { backgroundColor: colors[TONES[tone].background] }]}>
          <Icon name={icon} size={20} color={TONES[tone].foreground} />
        </View>
        <Column gap="tiny" style={styles.content}>
          <Row gap="small">
            <Fill>
              <Text variant="bodyStrong">{title}</Text>
            </Fill>
            {isNew && (
              <Text variant="caption" color="accent">
                {t('notifications.new')}
              </Text>
            )}
          </Row>
          <Text variant="secondary">{body}</Text>
          <Text variant="caption" color="secondaryText">
            {formatDateTime(notification.createdAt)}
          </Text>
        </Column>
      </Panel>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  content: { flex: 1 },
  iconDisc: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
