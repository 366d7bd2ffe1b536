import { exitWithError } from '@server/logging';

import { getDevelopmentDatabaseUrl } from './database/databaseUrl';
import { prepareDatabase } from './database/manageDatabase';
import { startDevelopmentServer } from './launcher/developmentServer';
import { copyPreviewFiles, PREVIEW_DIRECTORY, ROOT_DIRECTORY, spawnExpo } from './launcher/expoCli';
import { getLanAddress, readFreePort } from './launcher/ports';
import { seedDatabase, TEST_LOGINS } from './seed/seedDatabase';
import { waitUntil } from './testing/waitUntil';

const METRO_START_TIMEOUT_MS = 180_000;

/** Starts Metro, and ties its lifetime to this process in both directions. */
async function startMetro(projectDirectory: string, apiUrl: string, port: number): Promise<void> {
  const metro = spawnExpo(projectDirectory, apiUrl, ['start', '--port', String(port)]);
  metro.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  process.on('exit', () => metro.kill());
  await waitUntil(() => fetch(`http://localhost:${port}/status`), METRO_START_TIMEOUT_MS);
}

async function startDevelopment(): Promise<void> {
  const apiPort = await readFreePort('PORT', 3000);
  const metroPort = await readFreePort('METRO_PORT', 8081);
  const previewPort = await readFreePort('PREVIEW_PORT', 8082);
  const localApiUrl = `http://127.0.0.1:${apiPort}`;
  const phoneApiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${getLanAddress()}:${apiPort}`;

  const databaseUrl = getDevelopmentDatabaseUrl();
  await prepareDatabase(databaseUrl);
  const server = await startDevelopmentServer(apiPort, databaseUrl);
  const stopSimulatedBoat = await seedDatabase(databaseUrl, localApiUrl);
  copyPreviewFiles();

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.once(signal, () => {
      stopSimulatedBoat();
      void server.close().finally(() => process.exit(0));
    });
  }

  await Promise.all([
    startMetro(ROOT_DIRECTORY, phoneApiUrl, metroPort),
    startMetro(PREVIEW_DIRECTORY, localApiUrl, previewPort),
  ]);
  console.log(`
Browser preview  http://localhost:${previewPort} (the first load takes about a minute)
Metro for phones http://${getLanAddress()}:${metroPort}
API              ${localApiUrl} (phones use ${phoneApiUrl})

Test logins      ${TEST_LOGINS.skipper.email}, ${TEST_LOGINS.follower.email}
Sign-in codes are printed below. Ctrl-C stops everything.
`);
}

startDevelopment().catch(exitWithError);
