import { act, screen, waitFor } from '@testing-library/react-native';
import { createQrPayload } from '../../../apps/server/test/fixtures/tickets';
import { VIEWFINDER_TEST_ID } from './fakes/testCamera';
import { fillField, pressButton } from './screenActions';

export function createDoorActions({ server, phone, fixtures }) {
  return {
    /** Opens the scanner of `createOpenDoor`'s venue, and waits for its manifest. */
    async openScanner(door) {
      await phone.launchAppAs(door.staff, '/door');
      await screen.findByText('List updated just now');
      return door;
    },

    /** Presents the ticket's current code, and resolves to the element with `expectedText`. */
    async scanTicket(ticket, expectedText) {
      await phone.scanCode(createQrPayload(ticket, server.timeMs));
      return screen.findByText(expectedText);
    },

    /** Presents codes to an offline scanner, without a query of the screen for each. */
    async scanTicketsOffline(tickets) {
      const viewfinder = screen.getByTestId(VIEWFINDER_TEST_ID, { includeHiddenElements: true });
      for (const ticket of tickets) {
        await act(async () => viewfinder.props.onScan(createQrPayload(ticket, server.timeMs)));
      }
    },

    /** Dismisses the result, and lets enough time pass for the same code to count as a new scan. */
    async dismissResult() {
      await pressButton('Scan next');
      await server.advanceTime(5_000);
    },

    async lookUpGuest(idNumber) {
      await pressButton('Find by ID');
      await fillField('ID number', idNumber);
      await pressButton('Search');
    },

    waitForTickets(guest, expectedTickets) {
      return waitFor(async () =>
        expect(await fixtures.getTickets(guest)).toMatchObject(expectedTickets),
      );
    },
  };
}
