import type { ErrorDefinitions } from '../common/errors';

export const ACCOUNT_ERRORS = {
  invalid_credentials: { statusCode: 401, message: 'Wrong email or password' },
  email_taken: { statusCode: 409, message: 'An account with this email already exists' },
  // Not 401: the session is valid, and a 401 would end it in a client.
  wrong_password: { statusCode: 422, message: 'The current password is wrong' },
  invalid_email_code: {
    statusCode: 422,
    message: 'The code is wrong or has expired. Check it, or ask for a new one.',
  },
  invalid_identity_token: {
    statusCode: 401,
    message: 'We could not confirm your account. Sign in again.',
  },
  identity_email_missing: {
    statusCode: 422,
    message: 'That account shared no email. Sign in another way.',
  },
  identity_provider_not_configured: {
    statusCode: 404,
    message: 'This sign-in method is not set up',
  },
  identity_provider_unavailable: {
    statusCode: 503,
    message: 'Google or Apple did not answer. Try again.',
  },
  email_proof_required: {
    statusCode: 409,
    message: 'This email has an account. Repeat the request with the code that was sent to it.',
  },
  profile_incomplete: { statusCode: 403, message: 'Complete your ID, phone and consent first' },
  profile_already_complete: { statusCode: 409, message: 'The profile is already complete' },
  admin_cannot_be_deleted: { statusCode: 409, message: 'An admin account cannot be deleted' },
} satisfies ErrorDefinitions;
