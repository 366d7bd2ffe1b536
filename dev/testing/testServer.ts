import { randomUUID } from 'node:crypto';

import type { ServerOptions } from '@server/context';
import { createServer, type Server } from '@server/createServer';
import { connectDatabase } from '@server/database/connection';
import { createLogger } from '@server/logging';
import { createPushGateway } from '@server/notifications/pushGateway';

import { createTemporaryDatabase, type TemporaryDatabase } from '../database/manageDatabase';
import { createFakeClock, type FakeClock } from '../fakes/fakeClock';
import { createFakeMailSender, type FakeMailSender } from '../fakes/fakeMailSender';
import { createSimulatedAlertProvider } from '../fakes/simulatedAlertProvider';
import { simulatedTideProvider } from '../fakes/simulatedTideProvider';
import type { ApiUser } from './apiUser';
import { insertApiUser, type UserProfile } from './insertApiUser';

export interface ServerInstance extends Server {
  url: string;
}

export interface TestServer extends ServerInstance {
  clock: FakeClock;
  mailSender: FakeMailSender;
  database: TemporaryDatabase;
  /** Creates a signed-in user with a unique e-mail address, a name and a phone. */
  createUser(profile?: Partial<UserProfile>): Promise<ApiUser>;
  /** Starts another instance with the same database and fakes. The caller closes it. */
  startInstance(overrides?: Partial<ServerOptions>): Promise<ServerInstance>;
}

/** Starts the real server on a free loopback port, with fakes for what `options` omits. */
export async function startServerInstance(
  options: Partial<ServerOptions> & Pick<ServerOptions, 'databaseUrl'>,
): Promise<ServerInstance> {
  const clock = options.clock ?? createFakeClock();
  const server = await createServer({
    port: 0,
    host: '127.0.0.1',
    authSecret: 'test-secret-with-at-least-32-characters',
    trustProxyHops: 0,
    mailSender: createFakeMailSender(),
    createPushGateway,
    tideProvider: simulatedTideProvider,
    alertProvider: createSimulatedAlertProvider(clock),
    clock,
    logger: createLogger(process.env.TEST_LOG_LEVEL ?? 'silent'),
    ...options,
  });
  return { ...server, url: `http://127.0.0.1:${server.port}` };
}

/** Starts one instance on a temporary database, which `close` drops. */
export async function startTestServer(
  overrides: Partial<ServerOptions> & { clock?: FakeClock } = {},
): Promise<TestServer> {
  const database = await createTemporaryDatabase();
  const fakes = { clock: overrides.clock ?? createFakeClock(), mailSender: createFakeMailSender() };
  const options = { ...fakes, databaseUrl: database.url, ...overrides };
  const instance = await startServerInstance(options);
  const connection = await connectDatabase(database.url);

  return {
    ...instance,
    ...fakes,
    database,
    createUser: (profile) =>
      insertApiUser(connection, instance.url, {
        email: `${randomUUID()}@example.com`,
        displayName: 'Maya Okafor',
        phone: '415 555 0142',
        ...profile,
      }),
    startInstance: (instanceOverrides) => startServerInstance({ ...options, ...instanceOverrides }),
    async close() {
      await instance.close();
      await connection.$client.end();
      await database.drop();
    },
  };
}
