import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { RefreshControl } from 'react-native';
import { createQrPayload } from '../../apps/server/test/fixtures/tickets';
import { fillField, pressButton, readQrCode, setUpAcceptanceTest } from './harness';
import { VIEWFINDER_TEST_ID } from './harness/fakes/testCamera';

const { server, phone, fixtures } = setUpAcceptanceTest();

const FRIDAY_NIGHT = { startsAt: '2030-01-11T22:00:00-05:00', endsAt: '2030-01-12T03:00:00-05:00' };

async function launchWithTicket() {
  const event = await fixtures.insertEvent(FRIDAY_NIGHT);
  const { guest, ticket } = await fixtures.createTicketHolder(
    await fixtures.insertTicketType({ event }),
  );
  await phone.launchAppAs(guest);
  await screen.findByText('Viernes de salsa');
  return ticket;
}

/** Both presses arrive before the first one has rendered. */
async function pressButtonTwice(name) {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

function queryViewfinder() {
  return screen.queryByTestId(VIEWFINDER_TEST_ID, { includeHiddenElements: true });
}

describe('a double tap', () => {
  it('pays a typed amount of 30,000 once', async () => {
    const guest = await fixtures.createTestUser({ balanceCop: 100_000 });
    const venue = await fixtures.insertVenue();
    await phone.launchAppAs(guest, `/pay/${venue.id}`);
    await fillField('Amount to pay', '30000');

    await pressButtonTwice('Pay 30,000 COP');

    await screen.findByLabelText('QR code');
    expect(await fixtures.getWallet(guest)).toMatchObject({ balanceCop: 70_000 });
  });

  it('confirms a sheet once', async () => {
    await phone.launchAppAs(await fixtures.createTestUser(), '/delete-account');
    await pressButton('Delete my account');

    await pressButtonTwice('Yes, delete it');

    await screen.findByText('Keep my account');
    expect(phone.network.countRequests('POST /me/deletion')).toBe(1);
  });

  it('opens a screen once', async () => {
    await phone.launchAppAs(await fixtures.createTestUser(), '/profile');

    await pressButtonTwice('Receipts');
    await pressButton('Back');

    expect(await screen.findByText('Language')).toBeOnTheScreen();
  });
});

describe('a countdown tick', () => {
  /**
   * A host element receives a new props object on each render. The tick is retried, because a
   * response from the launch may arrive during it.
   */
  function expectTickWithoutRender(countdown, element) {
    return waitFor(async () => {
      const previousProps = element.props;
      const previousText = countdown.props.children;

      await server.advanceTime(1_000);

      await waitFor(() => expect(countdown.props.children).not.toBe(previousText));
      expect(element.props === previousProps).toBe(true);
    });
  }

  beforeEach(async () => {
    await server.setTime('2030-01-11T21:30:00-05:00');
    await launchWithTicket();
  });

  it('does not re-render the pass on Home', async () => {
    await expectTickWithoutRender(
      screen.getByText(/^Starts in/),
      screen.getByText('Viernes de salsa'),
    );
  });

  it('does not re-render the QR code', async () => {
    await pressButton('Viernes de salsa');
    const qrCode = await screen.findByLabelText('QR code');

    await expectTickWithoutRender(screen.getByText(/^New code in/), qrCode);
  });
});

describe('the camera', () => {
  beforeEach(async () => {
    const { staff } = await fixtures.createOpenDoor();
    await phone.launchAppAs(staff, '/door');
    await screen.findByTestId(VIEWFINDER_TEST_ID);
    await pressButton('Find by ID');
    await screen.findByLabelText('ID number');
  });

  it('is released while another screen covers the scanner', () => {
    expect(queryViewfinder()).not.toBeOnTheScreen();
  });

  it('starts again when the scanner regains focus', async () => {
    await pressButton('Back');

    await waitFor(() => expect(queryViewfinder()).toBeOnTheScreen());
  });
});

it('shows the current QR code after 5 minutes in the background', async () => {
  const ticket = await launchWithTicket();
  await pressButton('Viernes de salsa');
  await screen.findByLabelText('QR code');

  phone.setAppState('background');
  await server.advanceTime(5 * 60_000);
  phone.setAppState('active');

  await waitFor(async () =>
    expect(await readQrCode()).toBe(createQrPayload(ticket, server.timeMs)),
  );
});

it('shows a ticket bought on another phone after pull to refresh', async () => {
  const guest = await fixtures.createTestUser({ balanceCop: 100_000 });
  await phone.launchAppAs(guest);
  await screen.findByText('No plans yet');
  await fixtures.buyTickets(guest, await fixtures.insertTicketType());

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  expect(await screen.findByText('Viernes de salsa')).toBeOnTheScreen();
});

it('closes an open sheet when a link opens another screen', async () => {
  await phone.launchAppAs(await fixtures.createTestUser(), '/profile');
  await pressButton(/Theme/);
  await screen.findByText('Dark');

  act(() => router.navigate('/gifts'));

  await screen.findByText('No gifts yet');
  expect(screen.queryByText('Dark', { includeHiddenElements: true })).not.toBeOnTheScreen();
});
