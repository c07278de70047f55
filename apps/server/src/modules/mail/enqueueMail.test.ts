import { DAY_MS } from '@cocuyo/core';
import { expect, it } from 'vitest';
import { findTablesContaining, generateEmail } from '../../../test/fixtures/accounts';
import { createTestUser } from '../../../test/fixtures/users';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { runTransaction } from '../../database/runTransaction';
import { enqueueMail } from './enqueueMail';

const testContext = setUpTestServer();

async function enqueueTestMail() {
  const { id: userId } = await createTestUser(testContext);
  const mail = { to: generateEmail(), subject: 'Subject', text: 'Text' };
  await runTransaction(testContext.database, (transaction) =>
    enqueueMail(transaction, { ...mail, userId }, testContext.clock.getNow()),
  );
  return mail;
}

it('sends the mail once an SMTP outage ends', async () => {
  const mail = await enqueueTestMail();
  testContext.mailer.isAvailable = false;
  await testContext.runJobs();

  testContext.mailer.isAvailable = true;
  await testContext.skipJobBackoff();
  await testContext.runJobs();

  expect(testContext.mailer.getMailsTo(mail.to)).toEqual([mail]);
});

it('keeps no copy of sent mail', async () => {
  const mail = await enqueueTestMail();

  await testContext.runJobs();

  expect(await findTablesContaining(testContext, mail.to)).toEqual([]);
});

it('deletes mail that is still unsent after 3 days', async () => {
  const mail = await enqueueTestMail();
  testContext.mailer.isAvailable = false;

  testContext.clock.advanceTime(3 * DAY_MS);
  await testContext.runJobs();

  expect(await findTablesContaining(testContext, mail.to)).toEqual([]);
});
