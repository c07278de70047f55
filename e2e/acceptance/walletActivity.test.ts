import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { setUpAcceptanceTest } from './harness';

const { server, phone, fixtures } = setUpAcceptanceTest();
let venue;

beforeEach(async () => {
  venue = await fixtures.insertStaffedVenue();
});

it('shows the 30,000 that a card paid', async () => {
  const guest = await fixtures.createTestUser({ balanceCop: 20_000 });
  const { body: purchase } = await fixtures.postVoucherPurchase(guest, venue, 50_000, {
    paidBalance: 20_000,
  });
  await server.callContext('cardProcessor.completePayment', purchase.id, 'approved');

  await phone.launchAppAs(guest, '/activity');

  expect(await screen.findByText('Voucher for La Tumbadora')).toBeOnTheScreen();
  expect(screen.getByText('Card')).toBeOnTheScreen();
  expect(screen.getByText('−30,000 COP')).toBeOnTheScreen();
});

describe('with 50 entries after the first top-up', () => {
  beforeEach(async () => {
    const guest = await fixtures.createTestUser({ balanceCop: 100_000 });
    for (let paymentCount = 0; paymentCount < 25; paymentCount += 1) {
      await fixtures.postPayment(guest, venue, 1_000);
    }
    await phone.launchAppAs(guest, '/activity');
    await screen.findAllByText('Payment at La Tumbadora');
  });

  function scrollToEnd() {
    fireEvent(screen.getAllByText('Payment at La Tumbadora')[0], 'endReached');
  }

  /** The list renders only its first rows here, so this reads its data. */
  function getLastItem() {
    return screen.UNSAFE_getByType(FlatList).props.data.at(-1);
  }

  it('loads the top-up at the end of the list', async () => {
    scrollToEnd();

    await waitFor(() => expect(getLastItem()).toMatchObject({ kind: 'topUp' }));
  });

  it('offers Retry when the next page fails', async () => {
    phone.network.disconnectBefore('GET /wallet/ledger');

    scrollToEnd();

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it('loads the top-up when the end is reached during a refetch', async () => {
    const releaseResponses = phone.network.holdResponses('GET /wallet/ledger');
    phone.setAppState('background');
    phone.setAppState('active');
    await waitFor(() =>
      expect(phone.network.countRequests('GET /wallet/ledger')).toBeGreaterThan(1),
    );

    scrollToEnd();
    releaseResponses();

    await waitFor(() => expect(getLastItem()).toMatchObject({ kind: 'topUp' }));
  });
});
