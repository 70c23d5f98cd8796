import { existsSync } from 'node:fs';
import path from 'node:path';
import { defineConfig } from '@playwright/test';

const onPath = (name) =>
  process.env.PATH.split(path.delimiter)
    .map((folder) => path.join(folder, name))
    .find(existsSync);

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.js',
  timeout: 180_000,
  expect: { timeout: 15_000 },
  workers: 2,
  // A test that passes only the second time is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  forbidOnly: true,
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? onPath('chromium'),
      // With no graphics card, emulating one costs more than drawing without.
      args: ['--disable-gpu'],
    },
  },
});
