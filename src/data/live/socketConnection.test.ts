import { openSocketConnection } from './socketConnection';

/** Closes a connection before it opens. On Android, that socket opens nevertheless. */
function openAfterClose() {
  const socket = { readyState: WebSocket.CONNECTING, send: jest.fn(), close: jest.fn() };
  const { OPEN } = WebSocket;
  Object.assign(jest.spyOn(globalThis, 'WebSocket').mockReturnValue(socket), { OPEN });
  openSocketConnection('https://api.example.com', 'token', {}).close();
  socket.close.mockClear();
  socket.readyState = OPEN;
  socket.onopen();
  return socket;
}

afterEach(() => jest.restoreAllMocks());

test('a socket that opens after close does not authenticate', () => {
  expect(openAfterClose().send).not.toHaveBeenCalled();
});

test('a socket that opens after close is closed again', () => {
  expect(openAfterClose().close).toHaveBeenCalled();
});
