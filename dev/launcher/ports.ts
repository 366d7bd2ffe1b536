import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';

/** Returns the port that `variableName` sets, or `defaultPort`. Throws when it is in use. */
export async function readFreePort(variableName: string, defaultPort: number): Promise<number> {
  const port = Number(process.env[variableName] ?? defaultPort);
  const server = createServer().listen(port);
  await once(server, 'listening').catch(() => {
    throw new Error(
      `Port ${port} is in use. Stop the process that uses it, or set ${variableName}.`,
    );
  });
  await once(server.close(), 'close');
  return port;
}

/** Returns the address at which a phone on the same network reaches this computer. */
export function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address ?? 'localhost'
  );
}
