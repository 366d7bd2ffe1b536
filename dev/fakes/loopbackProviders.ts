import type { Clock } from '@core/time/time';
import { createNwsClient } from '@server/alerts/nwsClient';
import type { ServerOptions } from '@server/context';
import { createCoopsClient } from '@server/tides/coopsClient';

import { startFakeProviderServer, type FakeProviderServer } from './fakeProviderServer';

export interface LoopbackProviders {
  coops: FakeProviderServer;
  nws: FakeProviderServer;
  /** The real clients, with the addresses of `coops` and `nws`. */
  clients: Pick<ServerOptions, 'tideProvider' | 'alertProvider'>;
  close(): void;
}

export async function startLoopbackProviders(clock: Clock): Promise<LoopbackProviders> {
  const coops = await startFakeProviderServer();
  const nws = await startFakeProviderServer();
  return {
    coops,
    nws,
    clients: {
      tideProvider: createCoopsClient({ baseUrl: coops.url, clock }),
      alertProvider: createNwsClient({ baseUrl: nws.url, contact: 'ops@example.com', clock }),
    },
    close() {
      coops.close();
      nws.close();
    },
  };
}
