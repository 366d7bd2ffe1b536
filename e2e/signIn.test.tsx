import { renderApp } from './support/appDriver';
import { setUpHarness } from './support/harness';

const harness = setUpHarness();

test('a new account reaches Chart after it accepts the disclaimer', async () => {
  const app = renderApp(await harness.createPhone());
  await app.enterText('E-mail address', ' New@Example.com ');
  await app.pressControl('Send code');
  await app.findText('Check your e-mail');
  await app.enterText('Code', harness.server.mailSender.getSignInCode('new@example.com'));
  await app.pressControl('Sign in');
  await app.pressControl('Accept');

  expect(await app.findControl('Go to my position')).toBeOnTheScreen();
});
