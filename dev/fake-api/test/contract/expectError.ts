import { expect } from 'vitest';

/** `details` must be absent from the response unless it is given. */
export function expectError({ status, body }, expectedStatus, code, details = undefined) {
  expect({ status, ...body }).toEqual({
    status: expectedStatus,
    error: expect.any(String),
    code,
    details,
  });
}
