import {defineConfig} from '@playwright/test';
import {findChromium} from './test/e2e/support/findChromium';

// Differs from the port of `npm run dev`, so that both can run at once.
const DEFAULT_PORT = '8091';

const port = process.env.PORT || DEFAULT_PORT;
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  testDir: 'test/e2e',
  projects: [
    {name: 'e2e', testMatch: '*.spec.ts'},
    {name: 'screenshots', testMatch: 'screenshots.ts'},
    {name: 'icons', testDir: 'scripts', testMatch: 'generateIcons.ts'},
  ],
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: '75%',
  reporter: 'list',
  timeout: 60_000,
  expect: {timeout: 15_000},
  use: {
    baseURL,
    viewport: {width: 390, height: 844},
    locale: 'en-US',
    timezoneId: 'Asia/Tokyo',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-quic',
        '--disable-sync',
      ],
    },
  },
  webServer: {
    command: 'npm run dev',
    env: {PORT: port},
    // This request completes when the build does.
    url: `${baseURL}/bundle.js`,
    timeout: 600_000,
    reuseExistingServer: !process.env.CI,
  },
});
