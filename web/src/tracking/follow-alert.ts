import type { TrackingClientFrame, TrackingServerFrame, TrackingUpdateFrame } from '../api/generated';
import { openLiveSocket } from '../connection/live-socket';

const RESPONSE_TIMEOUT_MS = 15_000;

interface TrackingHandlers {
  onUpdate(update: TrackingUpdateFrame): void;
  onLoss(): void;
  onRefusal(): void;
}

/** Follows the alert over a socket, and over HTTP on a network that blocks sockets. */
export function followAlert(token: string, handlers: TrackingHandlers): void {
  let pendingRequest: XMLHttpRequest | undefined;

  function requestUpdate(): void {
    if (pendingRequest) {
      return;
    }
    const request = new XMLHttpRequest();
    pendingRequest = request;
    request.open('POST', '/tracking/alert');
    request.setRequestHeader('Content-Type', 'application/json');
    request.timeout = RESPONSE_TIMEOUT_MS;
    request.onloadend = (): void => {
      // A socket frame that arrived in the meantime is newer than this response.
      if (pendingRequest !== request) {
        return;
      }
      pendingRequest = undefined;
      if (request.status === 200) {
        handlers.onUpdate(JSON.parse(request.responseText) as TrackingUpdateFrame);
      } else if (request.status === 404 || request.status === 422) {
        socket.close();
        handlers.onRefusal();
      } else {
        handlers.onLoss();
      }
    };
    request.send(JSON.stringify({ token }));
  }

  const socket = openLiveSocket<TrackingClientFrame, TrackingServerFrame>({
    path: '/tracking/socket',
    heartbeatIntervalMs: 10_000,
    responseTimeoutMs: RESPONSE_TIMEOUT_MS,
    maxReconnectDelayMs: 10_000,
    onOpen: () => socket.send({ type: 'auth', token }),
    onFrame(frame): void {
      if (frame.type === 'tracking.update') {
        pendingRequest = undefined;
        handlers.onUpdate(frame);
      }
    },
    onDisconnect: requestUpdate,
    onRefusal: handlers.onRefusal,
  });
}
