import { screen } from '@testing-library/react-native';
import { Axios } from 'axios';
import { createQrPayload } from '../../apps/server/test/fixtures/tickets';
import { pressButton, readQrCode, setUpAcceptanceTest } from './harness';

const { server, phone, fixtures } = setUpAcceptanceTest();

const sendRequest = Axios.prototype.request;
let requestSpy;

/** From the next launch, requests under `urlPrefix` neither get a response nor time out. */
function hangRequests(urlPrefix) {
  requestSpy = jest.spyOn(Axios.prototype, 'request').mockImplementation(function (config) {
    const isHanging = config.url.startsWith(urlPrefix);
    return isHanging ? new Promise(() => undefined) : sendRequest.call(this, config);
  });
}

afterEach(() => requestSpy.mockRestore());

it('opens the QR code after a cold start in which every request hangs', async () => {
  const guest = await fixtures.createTestUser({ balanceCop: 40_000 });
  const [ticket] = await fixtures.buyTickets(guest, await fixtures.insertTicketType());
  await phone.launchAppAs(guest);
  await screen.findByText('Viernes de salsa');
  hangRequests('/');

  await phone.launchApp();
  await pressButton('Viernes de salsa');

  expect(await readQrCode()).toBe(createQrPayload(ticket, server.timeMs));
  expect(requestSpy).toHaveBeenCalledWith(expect.objectContaining({ url: '/tickets' }));
});

it('opens the QR code of a new purchase while the ticket sync hangs', async () => {
  const guest = await fixtures.createTestUser({ balanceCop: 40_000 });
  const { venueId } = await fixtures.insertTicketType({ priceCop: 40_000 });
  hangRequests('/tickets');
  await phone.launchAppAs(guest, `/venues/${venueId}`);

  await pressButton('Buy ticket: General');
  await pressButton('Pay 40,000 COP');
  await pressButton('View my tickets');
  await pressButton('Viernes de salsa');

  const [ticket] = await fixtures.getTickets(guest);
  expect(await readQrCode()).toBe(createQrPayload(ticket, server.timeMs));
});
