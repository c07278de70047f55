import { expect, it } from 'vitest';
import { postLogin } from '../test/fixtures/accounts';
import { createTestUser } from '../test/fixtures/users';
import { runCreateAdminCommand } from '../test/runCreateAdminCommand';
import { setUpTestServer } from '../test/setUpTestServer';

const testContext = setUpTestServer();

it('creates an admin who can sign in with the password from standard input', async () => {
  await runCreateAdminCommand(
    testContext,
    ['Camilo@Example.com', 'Camilo Duarte'],
    'correct horse',
  );

  const { body } = await postLogin(testContext, 'camilo@example.com', 'correct horse');

  expect(body.user).toMatchObject({ name: 'Camilo Duarte', role: 'admin' });
});

it('refuses a short password', async () => {
  const result = await runCreateAdminCommand(testContext, ['ana@example.com', 'Ana'], 'short');

  expect(result).toEqual({ exitCode: 1, output: expect.stringContaining('password: Too small') });
});

it('does not promote an existing account', async () => {
  const guest = await createTestUser(testContext);

  const result = await runCreateAdminCommand(testContext, [guest.email, 'Ana'], 'correct horse');

  expect(result).toEqual({ exitCode: 1, output: expect.stringContaining('already exists') });
  expect((await guest.get('/me')).body.role).toBe('guest');
});
