const lastAttemptsBySubject = new Map<string, Promise<unknown>>();

/**
 * Runs this process's attempts for `subject` one after another. An attempt counts against its rate
 * limit until it succeeds, so concurrent valid attempts would otherwise exceed the limit.
 */
export async function serializeAttempts<Result>(
  subject: string,
  runAttempt: () => Promise<Result>,
): Promise<Result> {
  const previousAttempt = lastAttemptsBySubject.get(subject);
  const attempt = Promise.allSettled([previousAttempt]).then(runAttempt);
  lastAttemptsBySubject.set(subject, attempt);
  try {
    return await attempt;
  } finally {
    if (lastAttemptsBySubject.get(subject) === attempt) {
      lastAttemptsBySubject.delete(subject);
    }
  }
}
