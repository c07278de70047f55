import { createOfflineScan, postAdmissionReversal } from './fixtures/door';
import { getTickets } from './fixtures/tickets';
import { selectItem } from './selectItem';

async function getVenueTickets(guest, venue) {
  return (await getTickets(guest)).filter(({ venueId }) => venueId === venue.id);
}

/** The door's part of `WALLET_OPERATIONS`. */
export const DOOR_OPERATIONS = {
  async uploadOfflineScans({ testContext, guest, venue }) {
    const scans = (await getVenueTickets(guest, venue))
      .filter(({ status }) => status === 'active')
      .map((ticket) => createOfflineScan(venue.staff, ticket, testContext.clock.getNow()));
    const response = await venue.staff.post('/door/offline-scans', { venueId: venue.id, scans });
    if (response.body.outcomes.includes('failed')) {
      throw new Error('POST /door/offline-scans returned the outcome "failed"');
    }
    return response;
  },

  async reverseAdmission({ guest, venue, index }) {
    const usedTickets = (await getVenueTickets(guest, venue)).filter(({ usedAt }) => usedAt);
    const ticket = selectItem(usedTickets, index);
    return ticket && postAdmissionReversal(venue.staff, ticket);
  },
};
