import { once } from 'node:events';
import {
  createServer,
  request as createRequest,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import { connect, type AddressInfo } from 'node:net';
import type { Duplex } from 'node:stream';

/**
 * `lost_responses`: requests reach the server, and their responses do not arrive.
 * `silent_sockets`: HTTP works, and WebSockets stay open but carry nothing.
 */
export type NetworkMode =
  'online' | 'offline' | 'captive_portal' | 'lost_responses' | 'silent_sockets';

/** A loopback proxy between one phone and the server. */
export interface FakeNetwork {
  url: string;
  /** The method and path of each request that reached the server. */
  requests: string[];
  setMode(mode: NetworkMode): void;
  close(): void;
}

const HOST = '127.0.0.1';

export async function startFakeNetwork(serverPort: number): Promise<FakeNetwork> {
  const requests: string[] = [];
  const webSockets = new Set<Duplex>();
  let mode: NetworkMode = 'online';

  function forwardRequest(request: IncomingMessage, response: ServerResponse): void {
    if (mode === 'offline') return void response.destroy();
    if (mode === 'captive_portal') {
      response.writeHead(200, { 'Content-Type': 'text/html', Date: new Date(0).toUTCString() });
      return void response.end('<html>Sign in to the marina Wi-Fi</html>');
    }
    const { method, url: path, headers } = request;
    requests.push(`${method} ${path}`);
    const upstream = createRequest(
      { host: HOST, port: serverPort, method, path, headers, agent: false },
      (result) => {
        if (mode === 'lost_responses') response.destroy();
        result.pipe(response.writeHead(result.statusCode ?? 502, result.headers));
      },
    );
    request.pipe(upstream).on('error', () => response.destroy());
    response.on('close', () => upstream.destroy());
  }

  function forwardWebSocket(request: IncomingMessage, client: Duplex): void {
    client.on('error', () => client.destroy());
    if (mode !== 'online') return void client.destroy();
    const upstream = connect(serverPort, HOST);
    const headerLines = Object.entries(request.headers).map(
      ([name, value]) => `${name}: ${value}\r\n`,
    );
    upstream.write(`GET ${request.url} HTTP/1.1\r\n${headerLines.join('')}\r\n`);
    for (const [source, target] of [
      [client, upstream],
      [upstream, client],
    ] as const) {
      source.on('data', (data) => mode === 'online' && target.write(data));
      source.on('error', () => target.destroy());
      source.on('end', () => target.destroy());
      source.on('close', () => target.destroy());
    }
    webSockets.add(client);
  }

  const proxy = createServer({ keepAliveTimeout: 0 }, forwardRequest).on(
    'upgrade',
    forwardWebSocket,
  );
  await once(proxy.listen(0, HOST), 'listening');

  function setMode(nextMode: NetworkMode): void {
    mode = nextMode;
    if (mode !== 'online' && mode !== 'silent_sockets')
      webSockets.forEach((socket) => socket.destroy());
  }

  return {
    url: `http://${HOST}:${(proxy.address() as AddressInfo).port}`,
    requests,
    setMode,
    close() {
      setMode('offline');
      proxy.close().closeAllConnections();
    },
  };
}
