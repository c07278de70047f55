export const venues = {
  categories: {
    club: 'Club',
    bar: 'Bar',
    restaurant: 'Restaurant',
  },
  events: 'Events',
  noEvents: 'No events are on sale right now.',
  hours: 'Hours',
  closed: 'Closed',
  credit: '%{amount} toward consumption',
  noCredit: 'Entry only',
  buy: 'Buy ticket',
  buyLabel: 'Buy ticket: %{name}',
  soldOut: 'Sold out',
  notOnSale: 'Not on sale',
  cancelled: 'Cancelled',
  remaining: {
    one: 'Only 1 left',
    other: 'Only %{count} left',
  },
};
