import type { ManagedEvent } from '@cocuyo/core';
import { Group } from '@mantine/core';
import { IconBan, IconCalendarTime, IconCopy, IconPencil } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { useNavigate, useParams } from 'react-router';
import { apiClient } from '../../api/apiClient';
import { LIVE_QUERY_OPTIONS, useApiQuery } from '../../api/queries';
import { Confirmation } from '../../components/Confirmation';
import { DialogButton } from '../../components/DialogButton';
import { Page } from '../../components/Page';
import { QueryResult } from '../../components/QueryResult';
import { StatGrid } from '../../components/StatGrid';
import { useTranslator } from '../../locales/useTranslator';
import { CancelEventConfirmation } from './CancelEventConfirmation';
import { DoorConflictsSection } from './DoorConflictsSection';
import { EditEventForm, RescheduleEventForm } from './eventForms';
import { EventStatusBadge } from './EventStatusBadge';
import { isEventEditable } from './isEventEditable';
import { TicketTypesSection } from './TicketTypesSection';

function EventActions({ event }: { event: ManagedEvent }): ReactNode {
  const { t } = useTranslator();
  const navigate = useNavigate();

  async function duplicateEvent(): Promise<void> {
    const { data: copy } = await apiClient.post<ManagedEvent>(
      `/manage/events/${event.id}/duplicate`,
    );
    await navigate(`../${copy.id}`, { relative: 'path' });
  }

  return (
    <Group gap="xs">
      {/* Without the dialog, a double click would land on the copy's button and copy it too. */}
      <DialogButton label={t('events.duplicateToNextWeek')} icon={IconCopy}>
        {(closeDialog) => (
          <Confirmation
            color="accent"
            message={t('events.duplicateMessage')}
            confirmLabel={t('events.duplicate')}
            successMessage={t('events.duplicated')}
            sendRequest={duplicateEvent}
            onClose={closeDialog}
          />
        )}
      </DialogButton>
      {isEventEditable(event) && (
        <>
          <DialogButton label={t('events.edit')} icon={IconPencil}>
            {(closeDialog) => <EditEventForm event={event} onClose={closeDialog} />}
          </DialogButton>
          <DialogButton label={t('events.reschedule')} icon={IconCalendarTime}>
            {(closeDialog) => <RescheduleEventForm event={event} onClose={closeDialog} />}
          </DialogButton>
          <DialogButton label={t('events.cancel')} icon={IconBan} variant="danger">
            {(closeDialog) => <CancelEventConfirmation eventId={event.id} onClose={closeDialog} />}
          </DialogButton>
        </>
      )}
    </Group>
  );
}

function EventDetails({ event }: { event: ManagedEvent }): ReactNode {
  const { t, formatCop, formatDateTime, formatInteger } = useTranslator();

  function formatFraction(part: number, total: number): string {
    return t('common.fraction', { part: formatInteger(part), total: formatInteger(total) });
  }

  return (
    <Page
      title={event.title}
      parentLabel={t('navigation.events')}
      description={
        <Group gap="xs">
          <EventStatusBadge event={event} />
          {`${formatDateTime(event.startsAt)} – ${formatDateTime(event.endsAt)}`}
        </Group>
      }
    >
      <EventActions event={event} />
      <StatGrid
        stats={[
          { label: t('events.sold'), value: formatFraction(event.sold, event.capacity) },
          { label: t('events.admitted'), value: formatFraction(event.admitted, event.sold) },
          { label: t('events.sales'), value: formatCop(event.salesCop) },
        ]}
      />
      <TicketTypesSection event={event} />
      <DoorConflictsSection eventId={event.id} />
    </Page>
  );
}

export function EventPage(): ReactNode {
  const { eventId } = useParams();
  const query = useApiQuery<ManagedEvent>(`/manage/events/${eventId}`, {}, LIVE_QUERY_OPTIONS);
  return (
    <QueryResult query={query}>
      {(event) => <EventDetails key={event.id} event={event} />}
    </QueryResult>
  );
}
