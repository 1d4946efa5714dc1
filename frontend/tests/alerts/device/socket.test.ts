import { openSocket } from '../../../src/device/alerts/socket';

function openMockSocket() {
  const webSocket = { send: jest.fn(), close: jest.fn() } as unknown as WebSocket;
  jest.spyOn(globalThis, 'WebSocket').mockImplementation(() => webSocket);
  const listener = { onOpen: jest.fn(), onMessage: jest.fn(), onClose: jest.fn() };
  return { webSocket, listener, socket: openSocket('wss://api.test/alerts/socket', listener) };
}

afterEach(() => jest.restoreAllMocks());

it('passes on text frames only', () => {
  const { webSocket, listener } = openMockSocket();
  webSocket.onmessage?.({ data: new ArrayBuffer(1) } as MessageEvent);
  webSocket.onmessage?.({ data: '{}' } as MessageEvent);
  expect(listener.onMessage.mock.calls).toEqual([['{}']]);
});

it('reports a close by the peer', () => {
  const { webSocket, listener } = openMockSocket();
  webSocket.onclose?.({} as CloseEvent);
  expect(listener.onClose).toHaveBeenCalledTimes(1);
});

it('does not report its own close', () => {
  const { webSocket, listener, socket } = openMockSocket();
  socket.close();
  webSocket.onclose?.({} as CloseEvent);
  expect(listener.onClose).not.toHaveBeenCalled();
});
