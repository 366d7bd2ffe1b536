import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

export interface ProviderRequest {
  path: string;
  query: Record<string, string>;
  headers: IncomingHttpHeaders;
}

/** A string `body` is sent as it is, and any other as JSON. A function writes the response itself. */
export type ProviderReply =
  { status?: number; body: unknown } | ((response: ServerResponse) => void);

export type RequestHandler = (request: ProviderRequest) => ProviderReply;

/** A loopback HTTP server for the real provider clients. */
export interface FakeProviderServer {
  url: string;
  requests: ProviderRequest[];
  /** Replaces the handler, and empties `requests`. */
  setHandler(handleRequest: RequestHandler): void;
  close(): void;
}

export const replyWithOutage: RequestHandler = () => ({
  status: 503,
  body: '<h1>Unavailable</h1>',
});

/** Starts a server that answers with `replyWithOutage` until it has another handler. */
export async function startFakeProviderServer(): Promise<FakeProviderServer> {
  const requests: ProviderRequest[] = [];
  let handleRequest = replyWithOutage;

  const server = createServer(({ url = '', headers }, response) => {
    const { pathname, searchParams } = new URL(url, 'http://127.0.0.1');
    const request = { path: pathname, query: Object.fromEntries(searchParams), headers };
    requests.push(request);
    const reply = handleRequest(request);
    if (typeof reply === 'function') return reply(response);
    const { status = 200, body } = reply;
    response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    setHandler(nextHandler) {
      handleRequest = nextHandler;
      requests.length = 0;
    },
    close: () => server.close().closeAllConnections(),
  };
}
