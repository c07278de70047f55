export const doorConflicts = {
  title: 'Door conflicts',
  description:
    'Guests whom a scanner let in while offline, with a ticket that was no longer valid. These entries gave no credit and no stamp.',
  emptyTitle: 'No conflicts',
  empty: 'Any conflict appears here once the offline scanner reconnects.',
  scannedAt: 'Let in',
  reason: 'What happened',
  holder: 'Current holder',
  staff: 'Scanned by',
  otherAdmission: 'Other entry at %{time}',
  reasons: {
    admitted_twice: 'Admitted twice',
    ticket_gifted: 'Ticket was gifted',
    ticket_returned: 'Ticket was returned',
    event_cancelled: 'Event was cancelled',
    invalid_time: 'Time not valid for the event',
  },
};
