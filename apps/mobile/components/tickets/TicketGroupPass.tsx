import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getVenueGradient } from '../../constants/gradients';
import { useTranslation } from '../../hooks';
import { Badge, Column, PassCard, Row, Text } from '../ui';
import { VENUE_CATEGORY_ICONS } from '../venues/venueFormatting';
import { EventCountdown } from './EventCountdown';
import type { TicketGroup } from './ticketGroups';
import { useInactiveReason } from './useInactiveReason';

export function TicketGroupPass({ group }: { group: TicketGroup }): ReactNode {
  const { t, formatDateTime } = useTranslation();
  const { id, venueId, venue, event } = group.primaryTicket;
  const inactiveReason = useInactiveReason(group.primaryTicket);

  return (
    <PassCard
      gradient={getVenueGradient(venueId)}
      icon={VENUE_CATEGORY_ICONS[venue.category]}
      title={venue.name}
      badge={<Badge tone="onMedia" label={t('tickets.count', { count: group.tickets.length })} />}
      onPress={() => router.navigate(`/tickets/${id}`)}
    >
      <Column gap="small">
        <View>
          <Text variant="headline" color="onMedia" numberOfLines={2}>
            {event.title}
          </Text>
          <Text variant="secondary" color="onMedia">
            {formatDateTime(event.startsAt)}
          </Text>
        </View>
        <Row>
          {inactiveReason ? (
            <Badge tone="onMedia" {...inactiveReason} />
          ) : (
            <EventCountdown startsAt={event.startsAt} />
          )}
        </Row>
      </Column>
    </PassCard>
  );
}
