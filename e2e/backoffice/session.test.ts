import { beforeEach, describe, expect, it } from 'vitest';
import { postLogin, readEmailCode } from '../../apps/server/test/fixtures/accounts';
import { insertStaffedVenue } from '../../apps/server/test/fixtures/payments';
import { clickButton, expectText, fillFields, signIn } from './pageActions';
import { setUpBackOffice } from './setUpBackOffice';

const { testContext, openPage } = setUpBackOffice();
let venue;

beforeEach(async () => {
  venue = await insertStaffedVenue(testContext);
});

it('reports a wrong password', async () => {
  const page = await openPage('/');

  await signIn(page, venue.manager.email, 'wrong password');

  await expectText(page, 'Wrong email or password');
});

it('lets a manager reset a forgotten password', async () => {
  const { email } = venue.manager;
  const page = await openPage('/');

  await clickButton(page, 'Forgot your password?');
  await fillFields(page, { Email: email });
  await clickButton(page, 'Send code');
  await fillFields(page, { 'New password': 'a new password' });
  await fillFields(page, { Code: await readEmailCode(testContext, email) });
  await clickButton(page, 'Save and sign in');

  await expectText(page, 'No sales in this period');
  expect((await postLogin(testContext, email, 'a new password')).status).toBe(200);
});

it('tells staff that the back office is for managers', async () => {
  const page = await openPage('/', venue.staff);

  await expectText(page, 'For managers only');
});

it('revokes the session on sign-out', async () => {
  const page = await openPage('/', venue.manager);

  await page.getByRole('button', { name: 'Paula Niño' }).click();
  await clickButton(page, 'Sign out');

  await expectText(page, 'Sign in');
  expect((await venue.manager.get('/me')).status).toBe(401);
});

it('returns to sign-in when the session is revoked elsewhere', async () => {
  const page = await openPage('/', venue.manager);
  await expectText(page, 'No sales in this period');

  await venue.manager.post('/auth/logout');

  await expectText(page, 'Sign in');
});

it('keeps the session through a 503, and loads the page on Retry', async () => {
  const page = await openPage('/', venue.manager);
  await page.route('/me', (route) => route.fulfill({ status: 503 }));
  await page.reload();
  await expectText(page, 'This could not be loaded');

  await page.unroute('/me');
  await clickButton(page, 'Retry');

  await expectText(page, 'No sales in this period');
});

it('remembers the chosen language', async () => {
  const page = await openPage('/');

  await page.getByText('Español').click();
  await page.reload();

  await expectText(page, 'Iniciar sesión');
});

describe('response headers', () => {
  async function getHeaders(page, url) {
    return (await page.request.get(url)).headers();
  }

  it('have a Content-Security-Policy on pages but not on API routes', async () => {
    const page = await openPage('/');

    expect(await getHeaders(page, '/backoffice/admin/venues')).toMatchObject({
      'content-security-policy': expect.stringContaining("default-src 'self'"),
    });
    expect(await getHeaders(page, '/health')).not.toHaveProperty('content-security-policy');
  });

  it('let a browser keep a script but not the page that names it', async () => {
    const page = await openPage('/');
    const scriptUrl = await page.locator('script[src]').getAttribute('src');

    expect((await getHeaders(page, scriptUrl))['cache-control']).toContain('immutable');
    expect((await getHeaders(page, '/backoffice/'))['cache-control']).toContain('max-age=0');
  });
});
