import { MINUTE_MS } from '@cocuyo/core';
import { isHiddenFromAccessibility, screen, waitFor } from '@testing-library/react-native';
import {
  openTab,
  pressButton,
  readQrCode,
  setUpAcceptanceTest,
  signInWithPassword,
  toggleSwitch,
} from './harness';
import { VIEWFINDER_TEST_ID } from './harness/fakes/testCamera';

const { server, phone, fixtures } = setUpAcceptanceTest();

const LOCKED_MESSAGE = 'Unlock to see your tickets and balance.';

beforeEach(() => {
  phone.services.biometrics.getKind.mockResolvedValue('faceId');
});

function passNextPrompt() {
  phone.services.biometrics.confirmOwner.mockResolvedValueOnce(true);
}

async function unlockApp() {
  await screen.findByText(LOCKED_MESSAGE);
  passNextPrompt();
  await pressButton('Unlock');
}

async function launchLocked(user, url = '/') {
  phone.storePreferences({ isLockEnabled: true });
  await phone.launchAppAs(user, url);
  await screen.findByText(LOCKED_MESSAGE);
}

async function launchAndUnlockHome() {
  await launchLocked(await fixtures.createTestUser());
  await unlockApp();
  await screen.findByText('Hi, Valentina');
}

async function backgroundApp(durationMs) {
  phone.setAppState('background');
  await server.advanceTime(durationMs);
  phone.setAppState('active');
}

describe('the offer after a sign-in', () => {
  it('locks the next launch once accepted', async () => {
    await phone.launchApp('/sign-in');
    await signInWithPassword((await fixtures.signUpTestUser()).email);
    passNextPrompt();
    await pressButton('Use Face ID');
    await screen.findByText('Hi, Valentina');

    await phone.launchApp();

    expect(await screen.findByText(LOCKED_MESSAGE)).toBeOnTheScreen();
  });

  it('is not repeated once declined', async () => {
    const { email } = await fixtures.signUpTestUser();
    await phone.launchApp('/sign-in');
    await signInWithPassword(email);
    await pressButton('Not now');
    await openTab('Profile');
    await pressButton('Sign out');
    await pressButton('Yes, sign out');

    await signInWithPassword(email);

    expect(await screen.findByText('Hi, Valentina')).toBeVisible();
  });
});

describe('the switch in Profile', () => {
  it('is hidden on a phone without biometrics', async () => {
    phone.services.biometrics.getKind.mockResolvedValue(null);

    await phone.launchAppAs(await fixtures.createTestUser(), '/profile');

    await screen.findByText('Language');
    expect(screen.queryByText('Biometric unlock')).not.toBeOnTheScreen();
  });

  it('turns the lock off', async () => {
    await launchAndUnlockHome();
    await openTab('Profile');

    await toggleSwitch('Biometric unlock');
    await phone.launchApp();

    expect(await screen.findByText('Hi, Valentina')).toBeVisible();
  });
});

describe('a locked app', () => {
  it('shows the prompt once without a tap', async () => {
    await launchLocked(await fixtures.createTestUser());

    phone.setAppState('inactive');
    phone.setAppState('active');

    expect(phone.services.biometrics.confirmOwner).toHaveBeenCalledTimes(1);
  });

  it('unlocks in airplane mode and continues to the QR of a linked ticket', async () => {
    const guest = await fixtures.createTestUser({ balanceCop: 40_000 });
    const [ticket] = await fixtures.buyTickets(guest, await fixtures.insertTicketType());
    await launchLocked(guest);
    await unlockApp();
    await screen.findByText('Viernes de salsa');
    phone.network.setMode('airplaneMode');
    await phone.launchApp();
    await phone.services.links.openLink(`cocuyo://tickets/${ticket.id}`);

    await unlockApp();

    expect(await readQrCode()).toContain(ticket.id);
  });

  it('does not render the screen of a link', async () => {
    await launchAndUnlockHome();
    await backgroundApp(2 * MINUTE_MS);

    await phone.services.links.openLink('cocuyo://account');

    expect(screen.getByText(LOCKED_MESSAGE)).toBeVisible();
    expect(screen.queryByText('My details', { includeHiddenElements: true })).not.toBeOnTheScreen();
  });

  it('hides the open screen from sight and from screen readers', async () => {
    await launchAndUnlockHome();
    const greeting = screen.getByText('Hi, Valentina');

    await backgroundApp(2 * MINUTE_MS);

    expect(greeting).not.toBeVisible();
    expect(isHiddenFromAccessibility(greeting)).toBe(true);
  });

  it("stops the door scanner's camera", async () => {
    await launchLocked(await fixtures.createTestStaff((await fixtures.insertVenue()).id), '/door');
    await unlockApp();
    await screen.findByTestId(VIEWFINDER_TEST_ID, { includeHiddenElements: true });

    await backgroundApp(2 * MINUTE_MS);

    expect(
      screen.queryByTestId(VIEWFINDER_TEST_ID, { includeHiddenElements: true }),
    ).not.toBeOnTheScreen();
  });

  it('lets the user sign in another way', async () => {
    await launchLocked(await fixtures.createTestUser());

    await pressButton('Sign in another way');
    await pressButton('Yes, sign out');

    expect(await screen.findByLabelText('Password')).toBeVisible();
  });
});

describe('an unlocked app stays unlocked', () => {
  it('during a system dialog of one minute', async () => {
    await launchAndUnlockHome();

    await backgroundApp(MINUTE_MS);

    expect(screen.queryByText(LOCKED_MESSAGE)).not.toBeOnTheScreen();
  });

  it('during 10 minutes on the payment page', async () => {
    const { id, eventId } = await fixtures.insertTicketType();
    await launchLocked(
      await fixtures.createTestUser(),
      `/checkout?eventId=${eventId}&ticketTypeId=${id}`,
    );
    await unlockApp();
    await pressButton(/^Pay/);
    await waitFor(() => expect(phone.services.browser.openPaymentPage).toHaveBeenCalled());

    await backgroundApp(10 * MINUTE_MS);

    expect(screen.queryByText(LOCKED_MESSAGE)).not.toBeOnTheScreen();
  });
});
