import { isHiddenFromAccessibility, screen, waitFor, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { fillField, pressButton, setUpAcceptanceTest } from './harness';

const { phone, fixtures } = setUpAcceptanceTest();

const CONTROL_ROLES = /^(button|tab|checkbox|radio|switch|link)$/;

beforeEach(() => jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear());

function getTexts(element) {
  return within(element)
    .queryAllByText(/./, { hidden: true })
    .map(({ children }) => children);
}

function expectLabelledPressables() {
  // Pressable gives its host view an `onClick`, through which a screen reader activates it.
  const pressables = screen.root
    .findAll(({ type, props }) => type === 'View' && props.onClick && props.accessible)
    .filter((element) => !isHiddenFromAccessibility(element));
  const labelledControls = screen.getAllByRole(CONTROL_ROLES, { name: /\w/ });
  const unlabelledPressables = pressables.filter((element) => !labelledControls.includes(element));

  expect(pressables.length).toBeGreaterThan(0);
  expect(unlabelledPressables.map(getTexts)).toEqual([]);
}

function waitForAnnouncement(message) {
  return waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(message),
  );
}

describe('every pressable has a role and a name', () => {
  it.each([
    ['/', 'Viernes de salsa'],
    ['/explore', 'La Tumbadora'],
    ['/tickets', 'Viernes de salsa'],
    ['/tickets/:ticketId', 'Gift'],
    ['/vouchers', 'No vouchers or stamps yet'],
    ['/profile', 'Language'],
    ['/venues/:venueId', 'Buy ticket'],
    ['/checkout?eventId=:eventId&ticketTypeId=:ticketTypeId', 'Pay with'],
    ['/top-up', 'Pay with'],
    ['/pay', 'La Tumbadora'],
    ['/scan-receipt', 'Enter the CUFE'],
  ])('on %s', async (route, expectedText) => {
    const { guest, ticket } = await fixtures.createTicketHolder(await fixtures.insertTicketType());
    const parameters = { ...ticket, ticketId: ticket.id };

    await phone.launchAppAs(
      guest,
      route.replace(/:(\w+)/g, (_match, name) => parameters[name]),
    );
    await screen.findAllByText(expectedText);

    expectLabelledPressables();
  });

  it.each(['/sign-in', '/sign-up'])('on %s', async (route) => {
    await phone.launchApp(route);
    await screen.findByLabelText('Password');

    expectLabelledPressables();
  });

  it('on /door', async () => {
    const { staff } = await fixtures.createOpenDoor();

    await phone.launchAppAs(staff, '/door');
    await screen.findByText('List updated just now');

    expectLabelledPressables();
  });
});

it('exposes a switch row as one switch, named by its title', async () => {
  const { guest, ticket } = await fixtures.createTicketHolder(await fixtures.insertTicketType());

  await phone.launchAppAs(
    guest,
    `/checkout?eventId=${ticket.eventId}&ticketTypeId=${ticket.ticketTypeId}`,
  );

  const switches = await screen.findAllByRole('switch');
  expect(switches).toHaveLength(2);
  expect(switches[0]).toHaveAccessibleName(/Use balance/);
  expect(switches[1]).toHaveAccessibleName(/Use coins/);
});

describe('a screen reader announces', () => {
  it("a field's error", async () => {
    await phone.launchAppAs(await fixtures.createTestUser(), '/top-up');

    await fillField('Amount', '85.5');
    await pressButton('Top up');

    await waitForAnnouncement('Enter whole pesos, such as 85,500.');
  });

  it("a form's error", async () => {
    await phone.launchApp('/sign-up');

    await pressButton('Create account');

    await waitForAnnouncement('Check the marked fields.');
  });

  it('the loss of the connection', async () => {
    await phone.launchAppAs(await fixtures.createTestUser());
    await screen.findByText('No plans yet');

    phone.network.setMode('airplaneMode');

    await waitForAnnouncement('Offline');
  });
});
