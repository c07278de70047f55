export const tickets = {
  title: 'My Tickets',
  detailTitle: 'Ticket',
  periods: {
    upcoming: 'Upcoming',
    past: 'Past',
  },
  empty: {
    upcoming: {
      title: 'No upcoming tickets',
      message: 'Tickets you buy are kept here and open with no signal.',
    },
    past: {
      title: 'No past tickets',
      message: 'Your nights out will be listed here.',
    },
  },
  findVenue: 'Find a venue',
  count: {
    one: '1 ticket',
    other: '%{count} tickets',
  },
  startsIn: 'Starts in %{time}',
  inProgress: 'Happening now',
  statuses: {
    used: 'Used',
    returned: 'Returned',
    gifted_pending: 'Gift pending',
    expired: 'Expired',
  },
  eventCancelled: 'Event cancelled',
  admittedAt: 'Admitted at %{time}',
  doorOpens: 'The door accepts it from %{from} until %{until}',
  notFoundTitle: 'This ticket is not on this phone',
  notFoundMessage: 'It may have been returned or given to someone else.',
};
