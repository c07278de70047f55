export const home = {
  title: 'Home',
  greeting: 'Hi, %{name}',
  nextTicket: 'Your next ticket',
  tonight: 'Tonight',
  noTicketTitle: 'No plans yet',
  noTicketMessage: 'Buy the cover before you go out.',
};
