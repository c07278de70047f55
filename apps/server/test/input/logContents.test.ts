import { expect, it } from 'vitest';
import { TEST_PASSWORD } from '../fixtures/accounts';
import { createTestUser } from '../fixtures/users';
import { setUpTestServer } from '../setUpTestServer';
import { ROUTE_CASES } from './routeCases';

const testContext = setUpTestServer();

const SECRET_FIELD_PATTERN = /password|code|token|payload|idNumber|email|phone|contact|raw/i;
// The secret of a ticket whose insert failed is in no table, so it is recognized by its format.
const QR_SECRET_PATTERN = /[0-9a-f]{64}/;
const TABLES_WITH_SECRETS = ['email_codes', 'gifts', 'sessions', 'tickets', 'users', 'vouchers'];

async function listSecrets({ headers, payload }) {
  const { rows } = await testContext.database.$client.query(`
    select unnest(array[id_number, email, phone, password_hash]) as secret from users
    union select qr_secret from tickets
    union select qr_secret from vouchers
    union select claim_code from gifts`);
  const bodyFields = payload?.constructor === Object ? Object.entries(payload) : [];
  return [
    TEST_PASSWORD,
    headers.authorization?.replace('Bearer ', ''),
    ...rows.map(({ secret }) => secret),
    ...bodyFields.filter(([name]) => SECRET_FIELD_PATTERN.test(name)).map(([, value]) => value),
  ].filter(Boolean);
}

/** Omits the time and the process id, whose digits can equal a six-digit code. */
function readLog() {
  const entries = testContext.logLines.map((line) => JSON.parse(line));
  return JSON.stringify(entries.map(({ time, pid, ...entry }) => entry));
}

function alterTablesWithSecrets(action) {
  const statements = TABLES_WITH_SECRETS.map((table) => `alter table ${table} ${action}`);
  return testContext.database.$client.query(statements.join(';'));
}

/** The error of a violated constraint holds the query's parameters and the whole failing row. */
async function sendWhileWritesFail(request) {
  await alterTablesWithSecrets('add constraint refuse_writes check (false) not valid');
  await testContext.server.inject(request);
  await alterTablesWithSecrets('drop constraint refuse_writes');
}

it('logs the cause of a failed write', async () => {
  const { token } = await createTestUser(testContext);
  const headers = { authorization: `Bearer ${token}` };

  await sendWhileWritesFail({
    method: 'PATCH',
    url: '/me',
    headers,
    payload: { name: 'Sara Gil' },
  });

  expect(readLog()).toContain('refuse_writes');
});

it.each(ROUTE_CASES)(
  '$route logs no secret when it fails or succeeds',
  async ({ createRequest }) => {
    const request = await createRequest(testContext);
    const earlierSecrets = await listSecrets(request);

    await sendWhileWritesFail(request);
    await testContext.server.inject(request);
    await testContext.runJobs();

    const log = readLog();
    const secrets = [...earlierSecrets, ...(await listSecrets(request))];
    expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
    expect(log).not.toMatch(QR_SECRET_PATTERN);
  },
);
