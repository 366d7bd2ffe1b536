import { createTestPhone } from '@dev/testing/testPhone';
import { startTestServer } from '@dev/testing/testServer';

/** Registers the hooks that give a test file one server, and close its phones after each test. */
export function setUpHarness(createServerOptions = () => ({})) {
  const cleanups = [];
  const harness = {
    server: null,
    addCleanup: (cleanUp) => cleanups.unshift(cleanUp),
    /** Creates a phone that is signed in as `apiUser`, or signed out without one. */
    async createPhone(apiUser?) {
      const phone = await createTestPhone(harness.server, apiUser);
      harness.addCleanup(phone.network.close);
      return phone;
    },
  };

  beforeAll(async () => {
    harness.server = await startTestServer(createServerOptions());
  });
  afterEach(() => cleanups.splice(0).forEach((cleanUp) => cleanUp()));
  afterAll(() => harness.server.close());
  return harness;
}
