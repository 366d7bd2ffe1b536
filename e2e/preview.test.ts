import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { HOUR_MS } from '@core/time/time';
import { copyPreviewFiles, PREVIEW_DIRECTORY, runExpo } from '@dev/launcher/expoCli';
import { static as serveStatic } from 'express';
import { chromium } from 'playwright-core';

import { setUpHarness } from './support/harness';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'dueback-preview-'));
const harness = setUpHarness(() => ({
  middleware: [removeContentSecurityPolicy, serveStatic(outputDirectory)],
}));
let browser;

function removeContentSecurityPolicy(_request, response, next) {
  response.removeHeader('Content-Security-Policy');
  next();
}

beforeAll(async () => {
  copyPreviewFiles();
  // Without an API address, the preview uses its own origin.
  await runExpo(PREVIEW_DIRECTORY, '', ['export', '--no-minify', '--output-dir', outputDirectory]);
  browser = await chromium.launch({
    executablePath:
      process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
    args: [
      '--disable-quic',
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
    ],
  });
});

afterAll(async () => {
  await browser?.close();
  rmSync(outputDirectory, { recursive: true });
});

async function signIn(email) {
  const page = await browser.newPage({ viewport: { width: 390, height: 844 } });
  page.setDefaultTimeout(90_000);
  const findControl = (label) =>
    page.getByLabel(label, { exact: true }).filter({ visible: true }).last();
  async function submitForm(valuesByLabel, buttonLabel) {
    for (const [label, value] of Object.entries(valuesByLabel))
      await findControl(label).fill(value);
    await findControl(buttonLabel).click();
  }

  await page.goto(harness.server.url);
  await submitForm({ 'E-mail address': email }, 'Send code');
  await findControl('Code').waitFor();
  await submitForm({ Code: harness.server.mailSender.getSignInCode(email) }, 'Sign in');
  await findControl('Accept').click();
  return {
    submitForm,
    pressControl: (label) => findControl(label).click(),
    readText: (text) => page.getByText(text).filter({ visible: true }).last().textContent(),
  };
}

test('a follower watches a trip in the browser preview until it is overdue', async () => {
  const skipper = await signIn('skipper@example.com');
  await skipper.pressControl('Float plan');
  await skipper.pressControl('Add a boat');
  await skipper.submitForm(
    { 'Boat name': 'Tern', Type: 'skiff', 'Length (ft)': '16', 'Hull colour': 'Green' },
    'Save boat',
  );
  await skipper.pressControl('Solo');
  await skipper.submitForm(
    { 'Your name': 'Maya', 'Your phone': '415 555 0142', 'Rescue phone': '415 555 0100' },
    'File',
  );
  const shareCode = await skipper.readText(/^\w{4}-\w{4}$/);

  const follower = await signIn('follower@example.com');
  await follower.pressControl('Follow tab');
  await follower.submitForm({ 'Share code': shareCode }, 'Find plan');
  await follower.submitForm({ 'Your name': 'Ben' }, 'Follow this plan');
  await skipper.pressControl('Start trip');
  await skipper.pressControl('Start and share');

  expect(await skipper.readText(/^Sharing with/)).toBe('Sharing with 1');
  expect(await follower.readText(/^Last fix/)).toBe('Last fix just now');

  harness.server.clock.advanceTime(6.5 * HOUR_MS);
  expect(await follower.readText(/^Overdue by/)).toMatch(/^Overdue by 2 h/);
});
