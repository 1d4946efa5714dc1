import { logError } from '../../runtime/log-error';
import type { OutboundEvent } from '../outbound-events';
import { alertActions } from '../slice';
import { needsServer, type LocalAlert } from '../state';
import type { AlertEngineDependencies } from './dependencies';
import { hasHttpEvents, isPermanentRefusal, sendNextRequest } from './http-delivery';
import { LinkMonitor } from './link-monitor';
import {
  createPing,
  createStartRequest,
  encodeAudioFrame,
  encodeJsonFrame,
  type SendContext,
} from './protocol';
import { SocketConnection } from './socket-connection';

const MIN_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 8_000;
/** HTTP takes over while the socket's reply is this late. */
const SOCKET_DELAY_LIMIT_MS = 3_000;
const HTTP_POLL_INTERVAL_MS = 5_000;

interface UplinkSources {
  getBatteryLevel(): number | null;
  getChunkSamples(alertId: string, sequenceNumber: number): Uint8Array;
  /** Asks the owner to call `deliverEvents`. */
  onChange(): void;
}

interface HttpDelivery {
  request: Promise<void> | null;
  finishedAtMs: number;
  hasFailed: boolean;
}

/**
 * Delivers queued events over the socket, and over HTTP whenever the socket is not answering.
 * Every event is idempotent, so both may carry the same one. It has no timer of its own.
 */
export class Uplink {
  readonly linkMonitor: LinkMonitor;
  private connection: SocketConnection | null = null;
  private failureCount = 0;
  private reconnectAtMs = 0;
  /** By alert id, so that a new alert never waits for a request of an old one. */
  private readonly httpDeliveries = new Map<string, HttpDelivery>();

  constructor(
    private readonly dependencies: AlertEngineDependencies,
    private readonly sources: UplinkSources,
  ) {
    this.linkMonitor = new LinkMonitor(dependencies.clock);
  }

  /** With `isPreparing`, the socket is kept open and idle for an alert that may follow. */
  deliverEvents({ isPreparing }: { isPreparing: boolean }): void {
    const alerts = this.dependencies.store.getState().alerts.items.filter(needsServer);
    const sessionToken = isPreparing ? this.dependencies.getSessionToken() : alerts[0]?.sessionToken;
    if (typeof sessionToken !== 'string') return this.disconnect();

    // The socket serves the newest alert's session. An alert of an earlier session uses HTTP.
    if (this.connection?.sessionToken !== sessionToken) this.closeConnection();
    if (!this.connection && this.getNowMs() >= this.reconnectAtMs) this.connect(sessionToken);
    this.connection?.sendPendingEvents({ isBulkPaused: isPreparing });
    const isSocketResponsive = this.connection?.isResponsive(SOCKET_DELAY_LIMIT_MS) ?? false;
    for (const alert of alerts) {
      if (!isSocketResponsive || alert.sessionToken !== sessionToken) this.deliverOverHttp(alert);
    }
  }

  /** Skips the current backoff. */
  retryNow(): void {
    this.failureCount = 0;
    this.reconnectAtMs = 0;
    this.httpDeliveries.forEach((delivery) => (delivery.hasFailed = false));
  }

  /** Also waits for the requests that follow those in flight. */
  async waitForHttpRequests(): Promise<void> {
    const requests = [...this.httpDeliveries.values()].flatMap(({ request }) => request ?? []);
    if (requests.length === 0) return;
    await Promise.all(requests);
    await this.waitForHttpRequests();
  }

  disconnect(): void {
    this.closeConnection();
    this.httpDeliveries.clear();
    this.linkMonitor.recordAnswer();
    this.retryNow();
  }

  private getNowMs(): number {
    return this.dependencies.clock.getMonotonicTimeMs();
  }

  private closeConnection(): void {
    this.connection?.close();
    this.connection = null;
  }

  private connect(sessionToken: string): void {
    this.linkMonitor.recordAttempt();
    this.connection = new SocketConnection(this.dependencies, sessionToken, {
      encodeEvent: (event) => this.encodeEvent(event),
      onAttempt: () => this.linkMonitor.recordAttempt(),
      onAnswer: () => {
        this.failureCount = 0;
        this.linkMonitor.recordAnswer();
      },
      onReady: () => this.sources.onChange(),
      onFailure: () => {
        const delayMs = MIN_RECONNECT_DELAY_MS * 2 ** this.failureCount++;
        // The jitter spreads the reconnections after a server restart.
        const jitterFactor = 0.5 + Math.random() / 2;
        this.reconnectAtMs = this.getNowMs() + Math.min(delayMs, MAX_RECONNECT_DELAY_MS) * jitterFactor;
        this.connection = null;
        this.linkMonitor.recordAttempt();
        this.sources.onChange();
      },
    });
  }

  private deliverOverHttp(alert: LocalAlert): void {
    const previous = this.httpDeliveries.get(alert.id);
    if (previous) {
      const isPollDue = this.getNowMs() - previous.finishedAtMs >= HTTP_POLL_INTERVAL_MS;
      const isUrgent = !previous.hasFailed && hasHttpEvents(alert);
      if (previous.request || !(isPollDue || isUrgent)) return;
    }
    const delivery: HttpDelivery = { request: null, finishedAtMs: 0, hasFailed: false };
    this.httpDeliveries.set(alert.id, delivery);
    delivery.request = this.sendRequest(alert, delivery);
  }

  private async sendRequest(alert: LocalAlert, delivery: HttpDelivery): Promise<void> {
    this.linkMonitor.recordAttempt();
    try {
      await sendNextRequest(this.dependencies.store, alert, this.getSendContext());
      this.linkMonitor.recordAnswer();
    } catch (error) {
      delivery.hasFailed = true;
      logError('Delivering an alert over HTTP', error);
      if (isPermanentRefusal(error)) {
        this.dependencies.store.dispatch(
          alertActions.eventRefused({ type: 'alert.start', alertId: alert.id }),
        );
      }
    }
    delivery.request = null;
    delivery.finishedAtMs = this.getNowMs();
    this.sources.onChange();
  }

  private getSendContext(): SendContext {
    const { clock, store } = this.dependencies;
    return {
      wallTimeMs: clock.getWallTimeMs(),
      batteryLevel: this.sources.getBatteryLevel(),
      sessionToken: this.dependencies.getSessionToken(),
      contacts: this.dependencies.getContacts(),
      unsyncedProfile: this.dependencies.getUnsyncedProfile(),
      isLocationSecret: store.getState().alerts.isLocationSecret,
    };
  }

  private encodeEvent(event: OutboundEvent): string | Uint8Array<ArrayBuffer> {
    const { alertId } = event;
    switch (event.type) {
      case 'alert.start': {
        const alert = this.dependencies.store.getState().alerts.items.find(({ id }) => id === alertId);
        if (!alert) throw new Error(`alertId=${alertId} is not in the store`);
        return encodeJsonFrame({ type: event.type, ...createStartRequest(alert, this.getSendContext()) });
      }
      case 'ping':
        return encodeJsonFrame({
          type: event.type,
          alertId,
          ...createPing(event.fix, this.getSendContext()),
        });
      case 'audio.chunk': {
        const samples = this.sources.getChunkSamples(alertId, event.sequenceNumber);
        return encodeAudioFrame(alertId, event.sequenceNumber, samples);
      }
      default:
        return encodeJsonFrame(event);
    }
  }
}
