import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { defineConfig } from '@playwright/test';
import { chromiumOnPath } from './scripts/chromium.js';

const PORT = '3917';
const baseURL = `http://127.0.0.1:${PORT}`;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Asia/Seoul',
    launchOptions: { executablePath: chromiumOnPath() },
  },
  webServer: {
    command: 'node dist/main.js',
    url: `${baseURL}/api/health`,
    env: { PORT, DATA_DIR: join(tmpdir(), `pilates-e2e-${process.pid}`), RATE_LIMIT_SCALE: '1000' },
  },
});
