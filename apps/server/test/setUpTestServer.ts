import { afterAll, beforeAll, beforeEach } from 'vitest';
import { startTestServer } from './startTestServer';

/** Friday at 21:00 in Bogotá. Every test starts at this time. */
export const TEST_START_TIME = '2027-01-08T21:00:00-05:00';

const PINO_ERROR_LEVEL = 50;

/** Gives the calling test file its own server and database, and returns its `testContext`. */
export function setUpTestServer() {
  const testContext = {} as Awaited<ReturnType<typeof startTestServer>>;

  beforeAll(async () => {
    Object.assign(testContext, await startTestServer());
  });

  beforeEach(({ onTestFailed }) => {
    testContext.clock.setTime(TEST_START_TIME);
    testContext.cardProcessor.availability = 'available';
    testContext.mailer.isAvailable = true;
    testContext.logLines.length = 0;
    onTestFailed(() => {
      const errorLines = testContext.logLines.filter(
        (line) => JSON.parse(line).level >= PINO_ERROR_LEVEL,
      );
      console.error(errorLines.join(''));
    });
  });

  afterAll(() => testContext.stop());
  return testContext;
}
