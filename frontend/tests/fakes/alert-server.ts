import { stringify as stringifyUuid } from 'uuid';

import type { Socket, SocketListener } from '../../src/adapters/alerts';
import type {
  ContactStatus,
  PhoneAlert,
  PhoneClientFrame,
  PhoneServerFrame,
  StartAlertRequest,
} from '../../src/api/generated';

type AudioFrame = { type: 'audio.chunk'; alertId: string; sequence: number; samples: Uint8Array };
type ReceivedEvent = PhoneClientFrame | AudioFrame;

function decodeFrame(frame: string | Uint8Array): ReceivedEvent {
  if (typeof frame === 'string') return JSON.parse(frame) as PhoneClientFrame;
  return {
    type: 'audio.chunk',
    alertId: stringifyUuid(frame.slice(1, 17)),
    sequence: new DataView(frame.buffer).getUint16(17),
    samples: frame.slice(19),
  };
}

export function createServerAlert(id: string, changes: Partial<PhoneAlert> = {}): PhoneAlert {
  const now = new Date().toISOString();
  return {
    id,
    version: 1,
    state: 'active',
    source: 'button',
    startedAt: now,
    ackAt: null,
    resolvedAt: null,
    response: 'none',
    responderEtaAt: null,
    arrivalTargetAt: null,
    isUnanswered: false,
    isDuress: false,
    outcome: null,
    contacts: [],
    serverTime: now,
    ...changes,
  };
}

/** The alert socket in memory. The end-to-end tests cover the real server. */
export class FakeAlertServer {
  readonly alerts = new Map<string, PhoneAlert>();
  readonly connections = new Set<SocketListener>();
  /** Frames of these types are received but never answered. */
  readonly ignoredTypes = new Set<ReceivedEvent['type']>();
  readonly errors = new Map<ReceivedEvent['type'], { code: string; isRetryable: boolean }>();
  readonly receivedEvents: ReceivedEvent[] = [];
  private reachability: 'reachable' | 'refusing' | 'stalled' = 'reachable';

  openSocket = (_url: string, listener: SocketListener): Socket => {
    this.connections.add(listener);
    this.deliverEvent(listener, () =>
      this.reachability === 'refusing' ? this.dropConnection(listener) : listener.onOpen(),
    );
    return {
      send: (frame) => this.reachability === 'reachable' && this.receiveEvent(listener, decodeFrame(frame)),
      close: () => this.connections.delete(listener),
    };
  };

  /** `stalled` loses every frame without closing the connection. */
  setReachability(reachability: typeof this.reachability) {
    this.reachability = reachability;
    if (reachability === 'refusing') this.connections.forEach((listener) => this.dropConnection(listener));
  }

  getReceivedEvents<Type extends ReceivedEvent['type']>(type: Type) {
    return this.receivedEvents.filter(
      (event): event is Extract<ReceivedEvent, { type: Type }> => event.type === type,
    );
  }

  getLatestAlert() {
    return [...this.alerts.values()].at(-1)!;
  }

  startAlert({ alertId, contacts, finalState, isDuress }: StartAlertRequest) {
    const recipients = finalState ? [] : (contacts ?? []).filter((contact) => contact.notifyOnPanic ?? true);
    const alert =
      this.alerts.get(alertId) ??
      createServerAlert(alertId, {
        state: finalState ?? 'active',
        isDuress: isDuress ?? false,
        contacts: recipients.map(({ id, name }) => ({ id, name, status: 'queued' })),
      });
    return this.publishAlert(alert);
  }

  updateAlert(changes: Partial<PhoneAlert>, alertId = this.getLatestAlert().id) {
    const alert = this.alerts.get(alertId)!;
    return this.publishAlert({ ...alert, ...changes, version: alert.version + 1 });
  }

  setContactStatus(contactId: string, status: ContactStatus) {
    const alert = this.getLatestAlert();
    const contacts = alert.contacts.map((contact) =>
      contact.id === contactId ? { ...contact, status } : contact,
    );
    this.alerts.set(alert.id, { ...alert, contacts });
    this.broadcastFrame({ type: 'contact.status', alertId: alert.id, contactId, status });
  }

  broadcastFrame(frame: PhoneServerFrame | string) {
    this.connections.forEach((listener) => this.sendFrame(listener, frame));
  }

  private publishAlert(alert: PhoneAlert) {
    this.alerts.set(alert.id, alert);
    this.broadcastFrame({ type: `alert.${alert.state}`, alertId: alert.id, alert } as PhoneServerFrame);
    return alert;
  }

  private receiveEvent(listener: SocketListener, event: ReceivedEvent) {
    this.receivedEvents.push(event);
    if (this.ignoredTypes.has(event.type)) return;
    if (event.type === 'heartbeat') {
      return this.sendFrame(listener, { type: 'heartbeat', serverTime: new Date().toISOString() });
    }

    const { alertId, at, sequence } = event as { alertId?: string; at?: string; sequence?: number };
    const reference = { event: event.type, alertId, at, sequence };
    const error = this.errors.get(event.type);
    if (error) return this.sendFrame(listener, { type: 'error', message: '', ...error, ...reference });

    if (event.type === 'alert.start') this.startAlert(event);
    if (event.type === 'alert.cancel') this.updateAlert({ state: 'cancelled' }, alertId);
    if (event.type === 'alert.resolve') {
      this.updateAlert(event.isDuress ? { isDuress: true } : { state: 'resolved' }, alertId);
    }
    this.sendFrame(listener, { type: 'event.ack', ...reference });
  }

  private sendFrame(listener: SocketListener, frame: PhoneServerFrame | string) {
    const text = typeof frame === 'string' ? frame : JSON.stringify(frame);
    this.deliverEvent(listener, () => listener.onMessage(text));
  }

  private dropConnection(listener: SocketListener) {
    this.connections.delete(listener);
    listener.onClose();
  }

  private deliverEvent(listener: SocketListener, notify: () => void) {
    void Promise.resolve().then(() => {
      if (this.connections.has(listener) && this.reachability !== 'stalled') notify();
    });
  }
}
