import { buildFollowLink } from '@core/plans/shareCode';
import { act } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { DeviceEventEmitter, Linking } from 'react-native';

import { renderApp } from './support/appDriver';
import { setUpTripHarness } from './support/tripScenarios';

const harness = setUpTripHarness();

function setLaunchUrl(url) {
  getLinkingURL.mockReturnValue(url);
  Linking.getInitialURL.mockResolvedValue(url);
}
afterEach(() => setLaunchUrl(null));

function openLink(url) {
  act(() => DeviceEventEmitter.emit('url', { url }));
}

async function requestCode(app) {
  const email = `${crypto.randomUUID()}@example.com`;
  await app.enterText('E-mail address', ` ${email.toUpperCase()} `);
  await app.pressControl('Send code');
  await app.findText('Check your e-mail');
  return email;
}

async function enterCode(app, email) {
  await app.enterText('Code', harness.server.mailSender.getSignInCode(email));
  await app.pressControl('Sign in');
}

async function createAccount(app) {
  await enterCode(app, await requestCode(app));
  await app.findText('Safety disclaimer');
  await app.pressControl('Accept');
}

test('acceptance check 1: a new account accepts the disclaimer, and has no routes or plans', async () => {
  const app = renderApp(await harness.createPhone());

  await createAccount(app);

  await app.pressControl('Routes');
  expect(await app.findText('No routes yet')).toBeOnTheScreen();
  await app.pressControl('Back');
  await app.pressControl('Plans tab');
  expect(await app.findText('No float plans yet')).toBeOnTheScreen();
});

test('an unreachable server leaves the user on sign-in with a retry message', async () => {
  const app = renderApp(await harness.createPhone());
  app.phone.setAirplaneMode(true);

  await app.enterText('E-mail address', 'maya@example.com');
  await app.pressControl('Send code');

  expect(await app.findText(/Could not reach Dueback.*try again/)).toBeOnTheScreen();
});

test('a wrong code is refused', async () => {
  const app = renderApp(await harness.createPhone());
  await requestCode(app);

  await app.enterText('Code', '1234567');
  await app.pressControl('Sign in');

  expect(await app.findText('That code is wrong or has expired')).toBeOnTheScreen();
});

test('a resent code signs the user in', async () => {
  const app = renderApp(await harness.createPhone());
  const email = await requestCode(app);
  await app.pressControl('Resend code');
  await app.findText(/We sent a new code/);

  await enterCode(app, email);

  expect(await app.findText('Safety disclaimer')).toBeOnTheScreen();
});

test('a link does not bypass the disclaimer', async () => {
  const { plan } = await harness.fileTrip();
  setLaunchUrl(`dueback://join/${plan.shareCode}`);

  const app = renderApp(
    await harness.createPhone(await harness.server.createUser({ disclaimerVersion: 0 })),
  );

  expect(await app.findControl('Accept')).toBeOnTheScreen();
});

describe('a follow link opens the plan preview', () => {
  test('in a running app', async () => {
    const { plan } = await harness.fileTrip();
    const app = renderApp(await harness.createPhone(await harness.server.createUser()));
    await app.findControl('Plans tab');

    openLink(buildFollowLink(plan.shareCode));

    expect(await app.findControl('Follow this plan')).toBeOnTheScreen();
  });

  test('when it launches the app', async () => {
    const { plan } = await harness.fileTrip();
    setLaunchUrl(buildFollowLink(plan.shareCode));

    const app = renderApp(await harness.createPhone(await harness.server.createUser()));

    expect(await app.findControl('Follow this plan')).toBeOnTheScreen();
  });

  test('after a sign-in, when it launched the app', async () => {
    const { plan } = await harness.fileTrip();
    setLaunchUrl(buildFollowLink(plan.shareCode));
    const app = renderApp(await harness.createPhone());

    await createAccount(app);

    expect(await app.findControl('Follow this plan')).toBeOnTheScreen();
  });

  test('after a sign-in, when it arrived on the sign-in screen', async () => {
    const { plan } = await harness.fileTrip();
    const app = renderApp(await harness.createPhone());
    const email = await requestCode(app);
    openLink(buildFollowLink(plan.shareCode));

    await enterCode(app, email);
    await app.pressControl('Accept');

    expect(await app.findControl('Follow this plan')).toBeOnTheScreen();
  });
});

test('unreadable storage is reported, and a retry restores the session', async () => {
  const phone = await harness.createPhone(await harness.server.createUser());
  phone.storage.shouldFail = () => true;
  const app = renderApp(phone);
  await app.findText('Could not open your data');

  phone.storage.shouldFail = () => false;
  await app.pressControl('Try again');

  expect(await app.findControl('Plans tab')).toBeOnTheScreen();
});
