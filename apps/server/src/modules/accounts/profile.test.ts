import { beforeEach, describe, expect, it } from 'vitest';
import { createApiClient } from '../../../test/createApiClient';
import { createSessionClient, postGoogleSignIn } from '../../../test/fixtures/accounts';
import { postPurchase } from '../../../test/fixtures/tickets';
import { createTestUser } from '../../../test/fixtures/users';
import { insertTicketType } from '../../../test/fixtures/venues';
import { postTopUp } from '../../../test/fixtures/wallets';
import { setUpTestServer } from '../../../test/setUpTestServer';

const testContext = setUpTestServer();

const PROFILE = {
  name: 'Mariana Cárdenas',
  idType: 'CC',
  idNumber: '52.123.456',
  phone: '310 555 0199',
  acceptedTerms: true,
};

describe('a user without an ID, phone and consent', () => {
  const PROFILE_INCOMPLETE = { status: 403, body: { code: 'profile_incomplete' } };
  let guest;

  beforeEach(async () => {
    guest = createSessionClient(testContext, (await postGoogleSignIn(testContext)).body);
  });

  it('cannot buy a ticket', async () => {
    const response = await postPurchase(guest, await insertTicketType(testContext));

    expect(response).toMatchObject(PROFILE_INCOMPLETE);
  });

  it('cannot top up', async () => {
    expect(await postTopUp(guest, 50_000)).toMatchObject(PROFILE_INCOMPLETE);
  });

  it("has no session once the token's prefix is removed", async () => {
    const client = createApiClient(testContext, guest.token.replace('restricted.', ''));

    expect((await postTopUp(client, 50_000)).status).toBe(401);
  });

  it('can buy after completing them', async () => {
    const { body: session } = await guest.post('/me/complete-profile', PROFILE);

    const response = await postPurchase(
      createSessionClient(testContext, session),
      await insertTicketType(testContext),
    );

    expect(response.status).toBe(201);
  });

  it('completes them as typed', async () => {
    const { body } = await guest.post('/me/complete-profile', PROFILE);

    expect(body.user).toMatchObject({ idNumber: '52123456', phone: '+573105550199' });
  });

  it('cannot complete them without consent', async () => {
    const response = await guest.post('/me/complete-profile', { ...PROFILE, acceptedTerms: false });

    expect(response).toMatchObject({ status: 422, body: { details: { field: 'acceptedTerms' } } });
  });
});

it('refuses to complete a profile twice, which would change the ID number', async () => {
  const guest = await createTestUser(testContext);

  const response = await guest.post('/me/complete-profile', PROFILE);

  expect(response).toMatchObject({ status: 409, body: { code: 'profile_already_complete' } });
});

describe('PATCH /me', () => {
  it('changes only the given fields', async () => {
    const guest = await createTestUser(testContext, { language: 'en' });

    const { body } = await guest.patch('/me', { phone: '310 555 0199' });

    expect(body).toMatchObject({ name: guest.name, language: 'en', phone: '+573105550199' });
  });

  it('ignores the email, ID number and role', async () => {
    const guest = await createTestUser(testContext);

    const { body } = await guest.patch('/me', {
      name: 'Vale',
      email: 'other@example.com',
      idNumber: '52123456',
      role: 'admin',
    });

    expect(body).toMatchObject({ email: guest.email, idNumber: guest.idNumber, role: 'guest' });
  });

  it('refuses a request with nothing to change', async () => {
    const guest = await createTestUser(testContext);

    expect((await guest.patch('/me', {})).status).toBe(422);
  });
});
