import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { openLiveSocket } from '../src/connection/live-socket';

let sockets: FakeWebSocket[];

class FakeWebSocket {
  static readonly OPEN = 1;
  readyState = FakeWebSocket.OPEN;
  onmessage?: (event: { data: string }) => void;
  onclose?: (event: { code: number }) => void;
  send = vi.fn();
  close = vi.fn();

  constructor(readonly url: string) {
    sockets.push(this);
  }
}

function openSocket() {
  const handlers = { onOpen: vi.fn(), onFrame: vi.fn(), onDisconnect: vi.fn(), onRefusal: vi.fn() };
  const options = {
    path: '/socket',
    heartbeatIntervalMs: 3000,
    responseTimeoutMs: 6000,
    maxReconnectDelayMs: 2000,
  };
  return { ...handlers, socket: openLiveSocket({ ...options, ...handlers }) };
}

function receiveFrame() {
  sockets.at(-1)?.onmessage?.({ data: '{"type":"heartbeat"}' });
}

beforeEach(() => {
  sockets = [];
  vi.useFakeTimers();
  vi.stubGlobal('WebSocket', FakeWebSocket);
  vi.stubGlobal('location', { protocol: 'https:', host: 'nawe.test' });
});

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

it('uses wss on an https page', () => {
  openSocket();

  expect(sockets[0]?.url).toBe('wss://nawe.test/socket');
});

it('reports a stalled link that never closes', () => {
  const { onDisconnect } = openSocket();
  receiveFrame();

  vi.advanceTimersByTime(9000);

  expect(onDisconnect).toHaveBeenCalledOnce();
});

it('keeps sending heartbeats while other frames arrive', () => {
  openSocket();

  for (let second = 0; second < 30; second += 1) {
    receiveFrame();
    vi.advanceTimersByTime(1000);
  }

  expect(sockets).toHaveLength(1);
  expect(sockets[0]?.send).toHaveBeenCalledTimes(10);
});

it('reconnects within the maximum delay after any number of failures', () => {
  openSocket();

  for (let attempt = 0; attempt < 20; attempt += 1) {
    sockets.at(-1)?.onclose?.({ code: 1006 });
    vi.advanceTimersByTime(2000);
  }

  expect(sockets).toHaveLength(21);
});

it('stops after the server refuses the credentials', () => {
  const { onRefusal } = openSocket();

  sockets[0]?.onclose?.({ code: 4401 });
  vi.advanceTimersByTime(60_000);

  expect(onRefusal).toHaveBeenCalledOnce();
  expect(sockets).toHaveLength(1);
});

it('does not reconnect after close', () => {
  openSocket().socket.close();

  vi.advanceTimersByTime(60_000);

  expect(sockets).toHaveLength(1);
});
