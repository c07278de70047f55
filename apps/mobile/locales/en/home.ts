export const home = {
  title: 'Home',
  greeting: 'Hi, %{name}',
  nextTicket: 'Your next ticket',
  noTicketTitle: 'No plans yet',
  noTicketMessage: 'Find a place and buy the cover before you go.',
};
