// Usage: npm run screenshots -- [scenario pattern] [variant pattern], while `npm run dev` is running.
import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import type { Browser } from 'playwright-core';
import { launchChromium } from '../launchChromium.mts';
import { DevApi } from './DevApi.mts';
import { type Addresses, PreviewPhone, type Variant } from './PreviewPhone.mts';
import { findUncapturedRoutes } from './routeCoverage.mts';

const VARIANTS: Variant[] = [
  { name: 'light', language: 'en', colorScheme: 'light', viewport: { width: 390, height: 844 } },
  { name: 'dark', language: 'en', colorScheme: 'dark', viewport: { width: 390, height: 844 } },
  { name: 'small-es', language: 'es', colorScheme: 'light', viewport: { width: 320, height: 568 } },
];
const SCENARIO_DIRECTORY = path.join(import.meta.dirname, 'scenarios');

const addresses: Addresses = {
  previewUrl: process.env.PREVIEW_URL ?? 'http://localhost:8082',
  apiUrl: process.env.API_BASE_URL ?? 'http://localhost:3000',
};
const api = new DevApi(addresses.apiUrl);
// The mobile workspace is CommonJS.
const { TRANSLATORS } = createRequire(import.meta.url)('../../apps/mobile/locales');

async function assertReachable(url: string): Promise<void> {
  await fetch(url).catch(() => {
    console.error(
      `${url} does not answer. Run "npm run dev", or set PREVIEW_URL and API_BASE_URL.`,
    );
    process.exit(1);
  });
}

/** Returns the URL paths that the scenario captured. */
async function runScenario(
  browser: Browser,
  scenarioName: string,
  variant: Variant,
): Promise<string[]> {
  const { language, colorScheme, viewport } = variant;
  const label = `${scenarioName} (${variant.name})`;
  const context = await browser.newContext({
    locale: language,
    colorScheme,
    viewport,
    deviceScaleFactor: 2,
  });
  await context.addInitScript(
    `localStorage.setItem('apiBaseUrl', ${JSON.stringify(addresses.apiUrl)})`,
  );
  // Disconnects Fast Refresh, so that an edit during the run does not reload the page.
  await context.routeWebSocket(/\/(hot|message)\b/, () => undefined);
  const page = await context.newPage();
  page.on('pageerror', (error) => console.error(`${label}: ${error.message}`));
  const phone = new PreviewPhone(page, variant, addresses);

  try {
    const { captureScreens } = await import(`./scenarios/${scenarioName}.mts`);
    await captureScreens({ phone, api, t: TRANSLATORS[language].t });
    console.log(`Captured ${label}`);
  } catch (error) {
    console.error(`Failed ${label}:`, error);
    process.exitCode = 1;
    await phone.writeScreenshot(`${scenarioName}-failure`);
  } finally {
    await context.close();
  }
  return phone.capturedPaths;
}

const [scenarioPattern = '', variantPattern = ''] = process.argv.slice(2);
const scenarioNames = readdirSync(SCENARIO_DIRECTORY)
  .map((fileName) => path.parse(fileName).name)
  .filter((name) => name.match(scenarioPattern));

await assertReachable(`${addresses.apiUrl}/health`);
await assertReachable(`${addresses.previewUrl}/status`);
const browser = await launchChromium();
for (const variant of VARIANTS.filter(({ name }) => name.match(variantPattern))) {
  const capturedPaths: string[] = [];
  for (const scenarioName of scenarioNames) {
    capturedPaths.push(...(await runScenario(browser, scenarioName, variant)));
  }
  const uncapturedRoutes = findUncapturedRoutes(capturedPaths);
  if (scenarioPattern === '' && uncapturedRoutes.length > 0) {
    console.error(`No ${variant.name} screenshot of the routes ${uncapturedRoutes.join(', ')}`);
    process.exitCode = 1;
  }
}
await browser.close();
