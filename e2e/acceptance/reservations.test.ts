import { fireEvent, screen } from '@testing-library/react-native';
import { fillField, pressButton, pressControl, setUpAcceptanceTest } from './harness';
import { DATE_TIME_PICKER_TEST_ID } from './harness/fakes/testExploreServices';

const { server, phone, fixtures } = setUpAcceptanceTest();

beforeEach(() => fixtures.suspendAllVenues());

/** Opens Reserve, on Friday 11 at 20:00, for a restaurant that opens from 12:00 to 02:00. */
async function openReserve() {
  const guest = await fixtures.createTestUser();
  const venue = await fixtures.insertRestaurant();
  await phone.launchAppAs(guest, `/venues/${venue.id}`);
  await pressButton('Reserve');
  return { guest, venue };
}

async function selectDateTime(fieldLabel, instant) {
  await pressButton(fieldLabel);
  fireEvent(await screen.findByTestId(DATE_TIME_PICKER_TEST_ID), 'change', new Date(instant));
}

async function listReservations(guest) {
  return (await server.sendRequest(guest, 'GET', '/reservations')).body.items;
}

async function openReservations(reservation) {
  const { token, ...user } = await fixtures.createTestUser();
  await fixtures.insertReservation(user, reservation);
  await phone.launchAppAs({ token, ...user }, '/reservations');
}

it('lists a reservation for 4 people as pending', async () => {
  await fixtures.insertRestaurant({ name: 'Casa Achiote' });
  await phone.launchAppAs(await fixtures.createTestUser());

  await pressButton('Reserve');
  await pressButton('Casa Achiote');
  await pressButton('Increase');
  await pressButton('Increase');
  await pressButton('Request a table');

  expect(await screen.findByText('4 people')).toBeOnTheScreen();
  expect(screen.getByText('Pending')).toBeOnTheScreen();
});

it('reserves Sunday at 22:00 in Bogotá from a phone in Madrid', async () => {
  const { guest } = await openReserve();

  await selectDateTime('Date', '2030-01-13T21:00:00-05:00');
  await selectDateTime('Time in Colombia', '2030-01-13T22:00:00-05:00');
  await pressButton('Request a table');

  expect(await screen.findByText('Sunday, Jan 13 · 22:00')).toBeOnTheScreen();
  expect(await listReservations(guest)).toMatchObject([{ dateTime: '2030-01-14T03:00:00.000Z' }]);
});

it.each([
  ['19:00', 'That time has already passed.'],
  ['01:00', 'That is after midnight, on the night of Thursday, Jan 10.'],
])('explains Friday at %s with "%s"', async (time, expectedMessage) => {
  await openReserve();

  await selectDateTime('Time in Colombia', `2030-01-11T${time}:00-05:00`);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('sends no request for a time outside the opening hours', async () => {
  await openReserve();
  await selectDateTime('Date', '2030-01-12T21:00:00-05:00');
  await selectDateTime('Time in Colombia', '2030-01-12T09:00:00-05:00');

  await pressButton('Request a table');

  await screen.findByText('Check the marked fields.');
  expect(screen.getByText('The venue is closed at that time.')).toBeOnTheScreen();
  expect(phone.network.countRequests('POST /reservations')).toBe(0);
});

it('creates one reservation when the response is lost and the guest retries after a restart', async () => {
  const { guest, venue } = await openReserve();
  await fillField('Note (optional)', 'Terraza');
  phone.network.dropNextResponse('POST /reservations');
  await pressButton('Request a table');
  await screen.findByText('We cannot reach Cocuyo. Check your connection.');

  await phone.launchApp(`/reserve/${venue.id}`);
  await pressButton('Request a table');

  await screen.findByText('Pending');
  expect(await listReservations(guest)).toMatchObject([{ note: 'Terraza' }]);
});

it('has no Reserve button at a venue that takes no reservations', async () => {
  const venue = await fixtures.insertVenue({ acceptsReservations: false });

  await phone.launchAppAs(await fixtures.createTestUser(), `/venues/${venue.id}`);

  await screen.findByText('Directions');
  expect(screen.queryByRole('button', { name: 'Reserve' })).toBeNull();
});

it('cancels a reservation after a confirmation', async () => {
  await openReservations({ status: 'confirmed' });

  await pressButton('Cancel reservation: Casa Achiote');
  await pressButton('Yes, cancel it');

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  expect(screen.queryByText('Cancel reservation')).toBeNull();
});

it('lists a reservation that was never answered as declined under Past', async () => {
  await openReservations({ status: 'pending', dateTime: '2030-01-10T20:00:00-05:00' });

  await pressControl('tab', 'Past');

  expect(await screen.findByText('Declined')).toBeOnTheScreen();
});

it('shows a confirmed reservation after a cold start in airplane mode', async () => {
  await openReservations({ status: 'confirmed' });
  await screen.findByText('Confirmed');
  phone.network.setMode('airplaneMode');

  await phone.launchApp('/reservations');

  expect(await screen.findByText('Confirmed')).toBeOnTheScreen();
});
