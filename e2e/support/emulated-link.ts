import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

const MAX_SEGMENT_BYTES = 1_348;
/** IPv4 and TCP headers with timestamps. */
const PACKET_HEADER_BYTES = 52;
const TLS_RECORD_OVERHEAD_BYTES = 22;
/** TCP and TLS 1.3 handshakes with a usual certificate chain. */
const HANDSHAKE_BYTES = 6_000;

export interface LinkProfile {
  roundTripMs: number;
  bitsPerSecond: number;
}

export interface EmulatedLink {
  url: string;
  /** Payload in both directions plus estimated TLS, packet headers and one ACK per packet. */
  getBilledBytes: () => number;
  /** While the link is down, it resets every open and every new connection. */
  setDown: (isDown: boolean) => void;
  close: () => void;
}

/** A loopback TCP proxy. Each direction is one queue, which all connections share. */
export async function openEmulatedLink(targetUrl: string, profile: LinkProfile): Promise<EmulatedLink> {
  const sockets = new Set<Socket>();
  const idleAtMs = { up: 0, down: 0 };
  let billedBytes = 0;
  let isLinkDown = false;

  function forwardData(source: Socket, target: Socket, direction: 'up' | 'down', readyAtMs: number): void {
    let delivery = Promise.resolve();
    source.on('data', (data: Buffer) => {
      const recordBytes = data.length + TLS_RECORD_OVERHEAD_BYTES;
      const headerBytes = Math.ceil(recordBytes / MAX_SEGMENT_BYTES) * PACKET_HEADER_BYTES;
      billedBytes += recordBytes + 2 * headerBytes;
      const transmissionMs = ((recordBytes + headerBytes) * 8_000) / profile.bitsPerSecond;
      idleAtMs[direction] = Math.max(idleAtMs[direction], readyAtMs, performance.now()) + transmissionMs;
      const arrivalAtMs = idleAtMs[direction] + profile.roundTripMs / 2;
      delivery = delivery.then(async () => {
        await new Promise((resolve) => setTimeout(resolve, Math.max(0, arrivalAtMs - performance.now())));
        if (target.writable) target.write(data);
      });
    });
    source.on('close', () => void delivery.then(() => target.end()));
    source.on('error', () => target.destroy());
  }

  const proxy = createServer({ noDelay: true }, (phone) => {
    if (isLinkDown) {
      phone.destroy();
      return;
    }
    const server = connect({ host: '127.0.0.1', port: Number(new URL(targetUrl).port), noDelay: true });
    sockets.add(phone).add(server);
    billedBytes += HANDSHAKE_BYTES;
    // The TCP handshake takes one round trip. The TLS round trip is not emulated.
    forwardData(phone, server, 'up', performance.now() + profile.roundTripMs);
    forwardData(server, phone, 'down', 0);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    getBilledBytes: () => billedBytes,
    setDown(isDown) {
      isLinkDown = isDown;
      if (isDown) sockets.forEach((socket) => socket.destroy());
    },
    close() {
      sockets.forEach((socket) => socket.destroy());
      proxy.close();
    },
  };
}
