import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { fillField, pressButton, setUpAcceptanceTest } from './harness';
import { MAP_TEST_ID } from './harness/fakes/testExploreServices';

const { server, phone, fixtures } = setUpAcceptanceTest();

const GUEST_POSITION = { lat: 4.6, lng: -74.08 };
const ONE_KM_AWAY = { lat: 4.609, lng: -74.08 };
const FIVE_KM_AWAY = { lat: 4.645, lng: -74.08 };
const FRIDAY_NIGHT_HOURS = [{ day: 5, open: '20:00', close: '03:00' }];

beforeEach(() => fixtures.suspendAllVenues());

/** Inserts Ámbar, 5 km away, and Zafiro, 1 km away. */
async function insertVenues({ ambar = {}, zafiro = {} } = {}) {
  return {
    ambar: await fixtures.insertVenue({ name: 'Ámbar', ...FIVE_KM_AWAY, ...ambar }),
    zafiro: await fixtures.insertVenue({ name: 'Zafiro', ...ONE_KM_AWAY, ...zafiro }),
  };
}

async function launchApp(url, location = {}) {
  Object.assign(phone.services.location, { coordinates: GUEST_POSITION, ...location });
  await phone.launchAppAs(await fixtures.createTestUser(), url);
}

function getTexts(pattern) {
  return screen.queryAllByText(pattern).map((element) => element.props.children);
}

function waitForVenueNames(expectedNames) {
  return waitFor(() => expect(getTexts(/^(Ámbar|Zafiro)$/)).toEqual(expectedNames));
}

describe('the list', () => {
  it('lists a venue that opens 20:00 to 03:00 under Open now at 01:00 on Saturday', async () => {
    await insertVenues({
      ambar: { hours: [{ day: 6, open: '20:00', close: '03:00' }] },
      zafiro: { hours: FRIDAY_NIGHT_HOURS },
    });
    await server.setTime('2030-01-12T01:00:00-05:00');
    await launchApp('/explore');

    await pressButton('Open now');

    await waitForVenueNames(['Zafiro']);
    expect(screen.getByText('Open until 03:00')).toBeOnTheScreen();
  });

  it("shows the category, the distance and tonight's event on a card", async () => {
    const { zafiro } = await insertVenues({ zafiro: { category: 'bar' } });
    await fixtures.insertEvent({ venueId: zafiro.id, title: 'Boleros' });

    await launchApp('/explore', { status: 'granted' });

    expect(await screen.findByRole('button', { name: 'Zafiro' })).toHaveTextContent(
      /1\.0 km.*Bar · Bogotá.*Tonight 21:00 · Boleros/u,
    );
  });

  it('sorts by distance with a location', async () => {
    await insertVenues();

    await launchApp('/explore', { status: 'granted' });

    await waitForVenueNames(['Zafiro', 'Ámbar']);
  });

  it('hides Nearby and sorts by name when location is denied', async () => {
    await insertVenues();

    await launchApp('/explore', { status: 'denied' });

    await waitForVenueNames(['Ámbar', 'Zafiro']);
    expect(screen.queryByText('Nearby')).toBeNull();
  });

  it('asks for location on Nearby, then keeps the venues within 3 km', async () => {
    await insertVenues();
    await launchApp('/explore');

    await pressButton('Nearby');
    await pressButton('Continue');

    await waitForVenueNames(['Zafiro']);
  });

  it('explains Nearby when the phone has no position', async () => {
    await launchApp('/explore', { status: 'granted', coordinates: null });

    await pressButton('Nearby');

    expect(await screen.findByText('We cannot find you')).toBeOnTheScreen();
  });

  it('combines Tonight with a category, and clears both when nothing is left', async () => {
    const { zafiro } = await insertVenues({ ambar: { category: 'bar' } });
    await fixtures.insertEvent({ venueId: zafiro.id });
    await launchApp('/explore');

    await pressButton('Tonight');
    await pressButton('Bars');
    await pressButton('Clear filters');

    await waitForVenueNames(['Ámbar', 'Zafiro']);
  });

  it('groups This week by night', async () => {
    await fixtures.insertEvent({ title: 'Gala 1', startsAt: '2030-01-12T01:00:00-05:00' });
    await fixtures.insertEvent({ title: 'Gala 2', startsAt: '2030-01-12T22:00:00-05:00' });
    await fixtures.insertEvent({ title: 'Gala 3', startsAt: '2030-01-13T01:00:00-05:00' });
    await fixtures.insertEvent({ title: 'Gala 4', startsAt: '2030-01-18T22:00:00-05:00' });
    await launchApp('/explore');

    await pressButton('This week');

    await screen.findByText('Gala 1');
    expect(getTexts(/^Gala|Jan/)).toEqual([
      'Tonight · Friday, Jan 11',
      'Gala 1',
      'Saturday, Jan 12',
      'Gala 2',
      'Gala 3',
    ]);
  });
});

it('puts the event that was opened from This week first on its venue', async () => {
  const { venueId } = await fixtures.insertEvent({ title: 'Gala 1' });
  await fixtures.insertEvent({ venueId, title: 'Gala 2', startsAt: '2030-01-12T22:00:00-05:00' });
  await launchApp('/explore');

  await pressButton('This week');
  await pressButton('Gala 2');

  await waitFor(() => expect(getTexts(/^Gala/)).toEqual(['Gala 2', 'Gala 1']));
});

describe('the city selector', () => {
  it('keeps the selected city after a restart', async () => {
    await insertVenues({ zafiro: { city: 'Cali' } });
    await launchApp('/explore');
    await pressButton('All cities');
    await pressButton('Cali');

    await phone.launchApp('/explore');

    await waitForVenueNames(['Zafiro']);
  });

  it('keeps the selected city when Nearby finds no position', async () => {
    await insertVenues({ zafiro: { city: 'Cali' } });
    await launchApp('/explore', { status: 'granted', coordinates: null });
    await pressButton('All cities');
    await pressButton('Cali');

    await pressButton('Nearby');

    await screen.findByText('We cannot find you');
    expect(screen.getByText('Cali')).toBeOnTheScreen();
  });

  it('finds a neighbourhood that is typed without its accent', async () => {
    await insertVenues({ zafiro: { neighborhood: 'Usaquén' } });
    await launchApp('/explore');

    await pressButton('All cities');
    await fillField('City, neighborhood or address', 'usaquen');
    await pressButton('Usaquén');

    await waitForVenueNames(['Zafiro']);
  });
});

describe('the map', () => {
  it("opens a venue's card from its marker", async () => {
    await insertVenues();
    await launchApp('/explore');

    await pressButton('Show map');
    await pressButton('Marker: Zafiro');

    await waitForVenueNames(['Zafiro']);
  });

  it("keeps the list's filters", async () => {
    await insertVenues({ ambar: { category: 'bar' } });
    await launchApp('/explore');

    await pressButton('Bars');
    await pressButton('Show map');

    await screen.findByLabelText('Marker: Ámbar');
    expect(screen.queryByLabelText('Marker: Zafiro')).toBeNull();
  });

  it('opens on the largest city for a guest in Madrid', async () => {
    await insertVenues();
    await launchApp('/explore', { status: 'granted', coordinates: { lat: 40.4, lng: -3.7 } });

    await pressButton('Show map');

    expect((await screen.findByTestId(MAP_TEST_ID)).props.initialRegion.lng).toBeCloseTo(-74.08);
  });

  it('has no toggle when the map is unavailable', async () => {
    phone.services.maps.isAvailable = () => false;

    await launchApp('/explore');

    await screen.findByText('Open now');
    expect(screen.queryByLabelText('Show map')).toBeNull();
  });
});

describe('Ask', () => {
  const SALSA_CLUBS = { ambar: { tags: ['salsa'] }, zafiro: { tags: ['salsa'] } };

  async function submitQuestion(text) {
    await fillField('What do you feel like?', text);
    fireEvent(screen.getByLabelText('What do you feel like?'), 'submitEditing');
  }

  it('finds a salsa club 1 km away for "salsa nearby"', async () => {
    await insertVenues(SALSA_CLUBS);
    await launchApp('/', { status: 'granted' });

    await pressButton('Ask');
    await submitQuestion('salsa nearby');

    await waitForVenueNames(['Zafiro']);
    expect(screen.getByText('Salsa')).toBeOnTheScreen();
  });

  it('answers the "Salsa nearby" example without a location, and narrows it with one', async () => {
    await insertVenues(SALSA_CLUBS);
    await launchApp('/ask');
    await pressButton('Salsa nearby');
    await waitForVenueNames(['Ámbar', 'Zafiro']);

    await pressButton('Turn on location');
    await pressButton('Continue');

    await waitForVenueNames(['Zafiro']);
  });

  it('says when no place matches', async () => {
    await launchApp('/ask');

    await submitQuestion('bowling');

    expect(await screen.findByText('No places match; try fewer words.')).toBeOnTheScreen();
  });
});

it("opens a maps app at the venue's coordinates from Directions", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  const { zafiro } = await insertVenues();
  await launchApp(`/venues/${zafiro.id}`);

  await pressButton('Directions');
  await pressButton('Waze');

  expect(openUrl).toHaveBeenCalledWith('https://waze.com/ul?ll=4.609%2C-74.08&navigate=yes');
});
