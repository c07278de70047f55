import type { ManagedEvent, ManagedTicketType } from '@cocuyo/core';
import { IconPlus, IconTicket } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { type Column, DataTable } from '../../components/DataTable';
import { DialogButton } from '../../components/DialogButton';
import { EmptyPanel } from '../../components/EmptyPanel';
import { Section } from '../../components/Section';
import { TitledCell } from '../../components/TitledCell';
import { useTranslator } from '../../locales/useTranslator';
import { EventStatusBadge } from './EventStatusBadge';
import { isEventEditable } from './isEventEditable';
import { SoldMeter } from './SoldMeter';
import { TicketTypeForm } from './TicketTypeForm';

export function TicketTypesSection({ event }: { event: ManagedEvent }): ReactNode {
  const { t, formatCop, formatInteger } = useTranslator();
  const isEditable = isEventEditable(event);

  const columns: Column<ManagedTicketType>[] = [
    {
      header: t('common.name'),
      renderCell: ({ name, returnable, returnDeadlineHours: hours }) => (
        <TitledCell
          title={name}
          caption={
            returnable ? t('ticketTypes.returnTerms', { hours }) : t('ticketTypes.noReturns')
          }
        />
      ),
    },
    {
      header: t('common.status'),
      renderCell: (ticketType) => (
        <EventStatusBadge event={{ ...event, ticketTypes: [ticketType] }} />
      ),
    },
    { header: t('events.sold'), renderCell: (ticketType) => <SoldMeter {...ticketType} /> },
    {
      header: t('events.admitted'),
      kind: 'number',
      renderCell: ({ admitted }) => formatInteger(admitted),
    },
    {
      header: t('ticketTypes.price'),
      kind: 'number',
      renderCell: ({ priceCop }) => formatCop(priceCop),
    },
    {
      header: t('ticketTypes.credit'),
      kind: 'number',
      renderCell: ({ creditCop }) => formatCop(creditCop),
    },
  ];

  function renderEditButton(ticketType: ManagedTicketType): ReactNode {
    return (
      <DialogButton label={t('common.edit')} title={t('ticketTypes.edit')} size="lg">
        {(closeDialog) => (
          <TicketTypeForm eventId={event.id} ticketType={ticketType} onClose={closeDialog} />
        )}
      </DialogButton>
    );
  }

  return (
    <Section
      title={t('ticketTypes.title')}
      actions={
        isEditable && (
          <DialogButton label={t('ticketTypes.add')} icon={IconPlus} variant="primary" size="lg">
            {(closeDialog) => <TicketTypeForm eventId={event.id} onClose={closeDialog} />}
          </DialogButton>
        )
      }
    >
      {event.ticketTypes.length === 0 ? (
        <EmptyPanel
          icon={IconTicket}
          title={t('ticketTypes.emptyTitle')}
          description={t('ticketTypes.empty')}
        />
      ) : (
        <DataTable
          rows={event.ticketTypes}
          columns={columns}
          getRowKey={(ticketType) => ticketType.id}
          renderActions={isEditable ? renderEditButton : undefined}
        />
      )}
    </Section>
  );
}
