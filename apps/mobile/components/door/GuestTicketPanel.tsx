import { formatBogotaTime, type GuestTicket } from '@cocuyo/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from '../../hooks';
import { Badge, Button, Column, ConfirmationSheet, Notice, Panel, Row, Text } from '../ui';
import { useGuestTicket } from './useGuestTicket';

function TicketBadge({ usedAt, rejectionCode }: GuestTicket): ReactNode {
  const { t } = useTranslation();
  if (usedAt) {
    const label = t('door.lookup.admittedAt', { time: formatBogotaTime(usedAt) });
    return <Badge tone="accent" icon="login" label={label} />;
  }
  if (rejectionCode) {
    return <Badge tone="error" icon="close" label={t(`door.rejections.${rejectionCode}`)} />;
  }
  return <Badge tone="success" icon="check" label={t('door.lookup.unused')} />;
}

export function GuestTicketPanel({ initialTicket }: { initialTicket: GuestTicket }): ReactNode {
  const { t } = useTranslation();
  const { ticket, admitGuest, reverseAdmission, isSubmitting, lastResult } =
    useGuestTicket(initialTicket);
  const [openSheet, setOpenSheet] = useState<'admission' | 'reversal'>();

  const holder = (
    <Column gap="tiny">
      <Text variant="headline">{ticket.holderName}</Text>
      <Text color="secondaryText">{`${ticket.ticketTypeName} · ${ticket.eventTitle}`}</Text>
    </Column>
  );

  return (
    <Panel>
      <Row>
        <TicketBadge {...ticket} />
      </Row>
      {holder}
      {lastResult && <Notice {...lastResult} />}
      {ticket.rejectionCode === null && (
        <Button
          label={t('door.lookup.admit')}
          isLoading={isSubmitting}
          onPress={() => setOpenSheet('admission')}
        />
      )}
      {ticket.usedAt !== null && (
        <Button
          label={t('door.lookup.reverse')}
          icon="undo"
          variant="secondary"
          isLoading={isSubmitting}
          onPress={() => setOpenSheet('reversal')}
        />
      )}
      <ConfirmationSheet
        isOpen={openSheet === 'admission'}
        onClose={() => setOpenSheet(undefined)}
        title={t('door.lookup.admitTitle')}
        message={t('door.lookup.admitMessage')}
        confirmLabel={t('door.lookup.admitConfirm')}
        onConfirm={admitGuest}
      >
        <Panel>{holder}</Panel>
      </ConfirmationSheet>
      <ConfirmationSheet
        isOpen={openSheet === 'reversal'}
        onClose={() => setOpenSheet(undefined)}
        title={t('door.lookup.reverseTitle')}
        message={t('door.lookup.reverseMessage')}
        confirmLabel={t('door.lookup.reverseConfirm')}
        variant="destructive"
        onConfirm={reverseAdmission}
      >
        <Panel>{holder}</Panel>
      </ConfirmationSheet>
    </Panel>
  );
}
