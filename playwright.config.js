const {existsSync} = require('node:fs');
const {delimiter, join} = require('node:path');

const {defineConfig} = require('@playwright/test');

// The headless shell opens no browser window, so it needs the least CPU time.
const CHROMIUM_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const executablePath = process.env.PATH.split(delimiter)
    .flatMap(directory => CHROMIUM_NAMES.map(name => join(directory, name)))
    .find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}

module.exports = defineConfig({
  globalSetup: './e2e/support/buildPreview.js',
  outputDir: 'output/test-results',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  workers: 2,
  timeout: 90_000,
  expect: {timeout: 10_000},
  use: {
    viewport: {width: 390, height: 844},
    locale: 'en-US',
    timezoneId: 'America/New_York',
    contextOptions: {reducedMotion: 'reduce'},
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-gpu',
        '--disable-quic',
        '--disable-sync',
        // A phone does not hint fonts, and hinting makes word spacing uneven.
        '--font-render-hinting=none',
      ],
    },
  },
  projects: [
    {name: 'e2e', testDir: 'e2e', testIgnore: '**/e2e/screenshots/**'},
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      timeout: 300_000,
      use: {isSeeded: true, deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1)},
    },
  ],
});
