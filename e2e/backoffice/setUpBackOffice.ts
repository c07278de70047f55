import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, onTestFinished, vi } from 'vitest';
import { buildServer } from '../../apps/server/src/buildServer';
import { backOfficePages } from '../../apps/server/src/plugins/backOfficePages';
import { setUpTestServer } from '../../apps/server/test/setUpTestServer';
import { launchChromium } from '../launchChromium.mts';

const ACTION_TIMEOUT_MS = 60_000;
const MAX_BUILD_RETRY_DELAY_MS = 5_000;
const TEST_TIMEOUT_MS = 600_000;

async function buildPages(outputDirectory) {
  const npmArguments = ['run', 'build', '-w', 'apps/backoffice', '--', '--outDir', outputDirectory];
  // Vitest sets NODE_ENV to "test", which would select React's development build.
  await promisify(execFile)('npm', npmArguments, {
    env: { ...process.env, NODE_ENV: 'production' },
  });
}

/** Vite allows one build of a project at a time, and test files run in parallel. */
async function buildPagesWhenUnlocked(outputDirectory) {
  try {
    await buildPages(outputDirectory);
  } catch (error) {
    if (!error.message.includes('Found another Vite build process')) throw error;
    await setTimeout(Math.random() * MAX_BUILD_RETRY_DELAY_MS);
    await buildPagesWhenUnlocked(outputDirectory);
  }
}

/**
 * Runs in the page, where it makes `new Date()` return `nowMs`. Playwright's own clock is not used:
 * it breaks subclasses of `Date`, and Bogotá time is formatted with one.
 */
function setPageTime(nowMs) {
  globalThis.Date = new Proxy(Date, {
    construct: (target, values, subclass) =>
      Reflect.construct(target, values.length > 0 ? values : [nowMs], subclass),
  });
}

/** Serves a production build on the test file's own database, and launches Chromium. */
export function setUpBackOffice() {
  vi.setConfig({ testTimeout: TEST_TIMEOUT_MS });
  const testContext = setUpTestServer();
  let directory;
  let server;
  let browser;

  beforeAll(async () => {
    directory = await mkdtemp(path.join(tmpdir(), 'cocuyo-backoffice-'));
    await buildPagesWhenUnlocked(directory);
    server = buildServer(testContext.dependencies);
    await server.register(backOfficePages, { directory });
    await server.listen({ host: '127.0.0.1', port: 0 });
    browser = await launchChromium();
  }, TEST_TIMEOUT_MS);

  afterAll(async () => {
    await browser?.close();
    await server?.close();
    await rm(directory, { recursive: true });
  });

  /**
   * Opens `pagePath` in a new browser session in Madrid, signed in as `user` if given. An uncaught
   * exception or a Content-Security-Policy violation in the page fails the test.
   */
  async function openPage(pagePath, user, contextOptions = {}) {
    const origin = server.listeningOrigin;
    const localStorage = user ? [{ name: 'cocuyo.sessionToken', value: user.token }] : [];
    const context = await browser.newContext({
      baseURL: origin,
      locale: 'en-US',
      timezoneId: 'Europe/Madrid',
      reducedMotion: 'reduce',
      storageState: { cookies: [], origins: [{ origin, localStorage }] },
      ...contextOptions,
    });
    context.setDefaultTimeout(ACTION_TIMEOUT_MS);
    await context.addInitScript(setPageTime, testContext.clock.getNow().getTime());

    const pageErrors = [];
    context.on('weberror', (webError) => pageErrors.push(webError.error().message));
    context.on('console', (message) => {
      if (message.text().includes('Content Security Policy')) {
        pageErrors.push(message.text());
      }
    });
    onTestFinished(async () => {
      await context.close();
      expect(pageErrors).toEqual([]);
    });

    const page = await context.newPage();
    await page.goto(`/backoffice${pagePath}`);
    return page;
  }

  return { testContext, openPage };
}
