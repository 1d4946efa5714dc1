import type { Socket } from '../../adapters/alerts';
import type { ErrorFrame, EventAckFrame, PhoneServerFrame } from '../../api/generated';
import { logError } from '../../runtime/log-error';
import { PING_INTERVAL_MS } from '../constants';
import { getOutboundQueues, type OutboundEvent } from '../outbound-events';
import { alertActions } from '../slice';
import type { AlertEngineDependencies } from './dependencies';
import { LinkMonitor } from './link-monitor';
import { encodeJsonFrame, isReplyTo } from './protocol';

/** Control events and pings wait behind at most this many audio chunks. */
const MAX_CHUNKS_IN_FLIGHT = 2;
const MAX_PINGS_IN_FLIGHT = 10;
/** React Native sockets have no read timeout, so only a missing reply reveals a broken connection. */
const REPLY_TIMEOUT_MS = 10_000;
const HEARTBEAT_INTERVAL_MS = 7_000;
/** After a ping, the next one tests the link, so a heartbeat follows only if that one is late. */
const HEARTBEAT_DELAY_AFTER_PING_MS = PING_INTERVAL_MS + 2_000;

export interface SocketConnectionHandlers {
  encodeEvent(event: OutboundEvent): string | Uint8Array<ArrayBuffer>;
  /** Something was sent that the server has to answer. */
  onAttempt(): void;
  /** The server stored an event, or is reachable with nothing outstanding. */
  onAnswer(): void;
  /** The connection can send more. */
  onReady(): void;
  onFailure(): void;
}

/** One WebSocket connection. It sends each event once; its successor sends what is still queued. */
export class SocketConnection {
  private readonly socket: Socket;
  private readonly replyMonitor: LinkMonitor;
  private readonly sentEventKeys = new Set<string>();
  private eventsInFlight: OutboundEvent[] = [];
  private status: 'connecting' | 'open' | 'authenticated' | 'closed' = 'connecting';
  private lastFrameAtMs = 0;
  private heartbeatDelayMs = HEARTBEAT_INTERVAL_MS;

  constructor(
    private readonly dependencies: AlertEngineDependencies,
    readonly sessionToken: string,
    private readonly handlers: SocketConnectionHandlers,
  ) {
    this.replyMonitor = new LinkMonitor(dependencies.clock);
    this.replyMonitor.recordAttempt();
    const url = `${dependencies.apiBaseUrl.replace(/^http/, 'ws')}/alerts/socket`;
    this.socket = dependencies.adapters.openSocket(url, {
      onOpen: () => this.authenticate(),
      onMessage: (text) => this.receiveMessage(text),
      onClose: () => this.handleFailure(),
    });
  }

  /** True if the server has accepted the token and no reply is more than `maxDelayMs` late. */
  isResponsive(maxDelayMs: number): boolean {
    return this.status === 'authenticated' && this.replyMonitor.getUnansweredMs() < maxDelayMs;
  }

  /** With `isBulkPaused`, audio and older pings stay queued, which leaves the link free. */
  sendPendingEvents({ isBulkPaused }: { isBulkPaused: boolean }): void {
    if (this.replyMonitor.getUnansweredMs() >= REPLY_TIMEOUT_MS) this.handleFailure();
    if (this.status !== 'open' && this.status !== 'authenticated') return;

    const { items } = this.dependencies.store.getState().alerts;
    const queues = getOutboundQueues(items.filter((alert) => alert.sessionToken === this.sessionToken));
    this.sendEvents(queues.urgent, Infinity);
    if (!isBulkPaused) {
      this.sendEvents(queues.audio, MAX_CHUNKS_IN_FLIGHT - this.countInFlight('audio.chunk'));
      this.sendEvents(queues.olderPings, MAX_PINGS_IN_FLIGHT - this.countInFlight('ping'));
    }

    const idleMs = this.dependencies.clock.getMonotonicTimeMs() - this.lastFrameAtMs;
    if (!this.replyMonitor.isWaiting() && idleMs >= this.heartbeatDelayMs) {
      this.heartbeatDelayMs = HEARTBEAT_INTERVAL_MS;
      this.sendFrame(encodeJsonFrame({ type: 'heartbeat' }));
    }
  }

  close(): void {
    this.status = 'closed';
    this.socket.close();
  }

  private handleFailure(): void {
    if (this.status === 'closed') return;
    this.close();
    this.handlers.onFailure();
  }

  private authenticate(): void {
    this.status = 'open';
    this.replyMonitor.recordAnswer();
    this.sendFrame(encodeJsonFrame({ type: 'auth', token: this.sessionToken }));
    // The server handles frames in order, so events need not wait for the acknowledgement.
    this.handlers.onReady();
  }

  private countInFlight(type: OutboundEvent['type']): number {
    return this.eventsInFlight.filter((event) => event.type === type).length;
  }

  private sendEvents(events: OutboundEvent[], maxCount: number): void {
    if (maxCount <= 0) return;
    const unsentEvents = events.filter((event) => !this.sentEventKeys.has(JSON.stringify(event)));
    for (const event of unsentEvents.slice(0, maxCount)) {
      this.sentEventKeys.add(JSON.stringify(event));
      this.eventsInFlight.push(event);
      if (event.type === 'ping') this.heartbeatDelayMs = HEARTBEAT_DELAY_AFTER_PING_MS;
      this.sendFrame(this.handlers.encodeEvent(event));
    }
  }

  private sendFrame(frame: string | Uint8Array<ArrayBuffer>): void {
    this.replyMonitor.recordAttempt();
    this.handlers.onAttempt();
    this.socket.send(frame);
  }

  private receiveMessage(text: string): void {
    this.lastFrameAtMs = this.dependencies.clock.getMonotonicTimeMs();
    this.replyMonitor.recordAnswer();
    try {
      this.handleFrame(JSON.parse(text) as PhoneServerFrame);
    } catch (error) {
      logError('Handling an alert frame', error);
    }
    if (this.eventsInFlight.length > 0) {
      this.replyMonitor.recordAttempt();
      this.handlers.onAttempt();
    }
    this.handlers.onReady();
  }

  private handleFrame(frame: PhoneServerFrame): void {
    const { store } = this.dependencies;
    switch (frame.type) {
      case 'alert.active':
      case 'alert.acknowledged':
      case 'alert.resolved':
      case 'alert.cancelled':
        return store.dispatch(alertActions.serverAlertReceived(frame.alert));
      case 'contact.status':
        return store.dispatch(alertActions.contactStatusReceived(frame));
      case 'heartbeat':
        if (this.eventsInFlight.length === 0) this.handlers.onAnswer();
        return;
      case 'event.ack':
        return this.handleAcknowledgement(frame);
      case 'error':
        return this.handleError(frame);
    }
  }

  private handleAcknowledgement(frame: EventAckFrame): void {
    if (frame.event === 'auth') this.status = 'authenticated';
    const event = this.takeEventInFlight(frame);
    if (event || this.eventsInFlight.length === 0) this.handlers.onAnswer();
    if (event) this.dependencies.store.dispatch(alertActions.eventAcknowledged(event));
  }

  private handleError(frame: ErrorFrame): void {
    // The next connection sends everything again, beginning with the start, after a backoff.
    if (frame.isRetryable) return this.handleFailure();
    const event = this.takeEventInFlight(frame);
    if (!event) return;
    this.dependencies.store.dispatch(alertActions.eventRefused(event));
    // The user may repeat a refused ending.
    this.sentEventKeys.delete(JSON.stringify(event));
  }

  private takeEventInFlight(reply: EventAckFrame | ErrorFrame): OutboundEvent | undefined {
    const event = this.eventsInFlight.find((candidate) => isReplyTo(candidate, reply));
    this.eventsInFlight = this.eventsInFlight.filter((candidate) => candidate !== event);
    return event;
  }
}
