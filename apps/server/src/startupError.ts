import type { ZodError } from 'zod';

/** A problem that the operator must correct; its message names the variable concerned. */
export class StartupError extends Error {
  override readonly name = 'StartupError';
}

/** Returns `name: message` for each invalid variable or argument. */
export function formatIssues(error: ZodError): string[] {
  return error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
}

/** Prints a `StartupError` without a stack trace and exits. Any other error is rethrown. */
export function exitOnStartupError(error: unknown): never {
  if (error instanceof StartupError) {
    console.error(error.message);
    process.exit(1);
  }
  throw error;
}
