import type { ErrorDefinitions } from '../common/errors';

export const ACCOUNT_ERRORS = {
  invalid_credentials: { statusCode: 401, message: 'Wrong email or password' },
  email_taken: { statusCode: 409, message: 'An account with this email already exists' },
} satisfies ErrorDefinitions;
