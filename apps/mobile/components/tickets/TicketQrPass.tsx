import type { ReactNode } from 'react';
import { getVenueGradient } from '../../constants/gradients';
import { type CachedTicket, TICKET_SECRET_NAMESPACE } from '../../store/ticketsApi';
import { Badge, Icon, PassCard, QrFrame, RotatingQrCode, Text } from '../ui';
import { VENUE_CATEGORY_ICONS } from '../venues/venueFormatting';
import { useInactiveReason } from './useInactiveReason';

interface TicketQrPassProps {
  ticket: CachedTicket;
  /** `1 of 4` */
  positionLabel: string | undefined;
  onRetry: () => void;
}

export function TicketQrPass({ ticket, positionLabel, onRetry }: TicketQrPassProps): ReactNode {
  const inactiveReason = useInactiveReason(ticket);
  return (
    <PassCard
      gradient={getVenueGradient(ticket.venueId)}
      icon={VENUE_CATEGORY_ICONS[ticket.venue.category]}
      title={ticket.venue.name}
      subtitle={ticket.ticketTypeName}
      badge={positionLabel !== undefined && <Badge tone="onMedia" label={positionLabel} />}
    >
      {inactiveReason ? (
        <QrFrame>
          <Icon name={inactiveReason.icon} size={72} color="onMedia" />
          <Text variant="headline" color="onMedia" align="center">
            {inactiveReason.label}
          </Text>
        </QrFrame>
      ) : (
        <RotatingQrCode
          secretNamespace={TICKET_SECRET_NAMESPACE}
          itemId={ticket.id}
          onRetry={onRetry}
        />
      )}
    </PassCard>
  );
}
