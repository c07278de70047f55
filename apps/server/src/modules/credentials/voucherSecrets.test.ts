import { beforeEach, expect, it } from 'vitest';
import {
  generateEmail,
  postGoogleSignIn,
  readEmailCode,
  signUpTestUser,
  signUpVerifiedUser,
  TEST_PASSWORD,
} from '../../../test/fixtures/accounts';
import { postVoucherScan } from '../../../test/fixtures/payments';
import { createTestStaff } from '../../../test/fixtures/users';
import { insertVenue } from '../../../test/fixtures/venues';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { vouchers } from '../vouchers/tables';

const testContext = setUpTestServer();
let staff;

beforeEach(async () => {
  staff = await createTestStaff(testContext, (await insertVenue(testContext)).id);
});

async function insertVoucher(owner) {
  const [voucher] = await testContext.database
    .insert(vouchers)
    .values({ ownerId: owner.id, venueId: staff.staffVenueId, purchasedCop: 50_000 })
    .returning();
  return voucher;
}

async function isAcceptedByStaff(cachedVoucher) {
  return (await postVoucherScan(testContext, staff, cachedVoucher)).status < 400;
}

it('accepts a cached voucher while the credentials are unchanged', async () => {
  const cachedVoucher = await insertVoucher(await signUpTestUser(testContext));

  expect(await isAcceptedByStaff(cachedVoucher)).toBe(true);
});

it('refuses a voucher that was cached before a password change', async () => {
  const guest = await signUpTestUser(testContext);
  const cachedVoucher = await insertVoucher(guest);

  await guest.post('/me/password', { currentPassword: TEST_PASSWORD, newPassword: 'new password' });

  expect(await isAcceptedByStaff(cachedVoucher)).toBe(false);
});

it('refuses a voucher that was cached before a password reset', async () => {
  const guest = await signUpVerifiedUser(testContext);
  const cachedVoucher = await insertVoucher(guest);
  await guest.post('/auth/password-reset/code', { email: guest.email });
  const code = await readEmailCode(testContext, guest.email);

  await guest.post('/auth/password-reset', {
    email: guest.email,
    code,
    newPassword: 'new password',
  });

  expect(await isAcceptedByStaff(cachedVoucher)).toBe(false);
});

it("refuses a voucher that was cached before the address's owner claimed the account", async () => {
  const unverifiedUser = await signUpTestUser(testContext, { email: generateEmail('gmail.com') });
  const cachedVoucher = await insertVoucher(unverifiedUser);

  await postGoogleSignIn(testContext, { email: unverifiedUser.email });

  expect(await isAcceptedByStaff(cachedVoucher)).toBe(false);
});
