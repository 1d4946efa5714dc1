import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { WebSocket } from 'ws';

import type { Servers } from '../../dev/scripts/servers';
import { createPhoneNumber, Inbox } from './inbox';

const CHUNK_SAMPLE_COUNT = 8000;
const HEARTBEAT_INTERVAL_MS = 10_000;
const POLL_OPTIONS = { intervals: [10, 25, 50, 100] };

export const SOWETO = { lat: -26.2612, lng: 27.8631 };

interface Frame {
  type: string;
  event?: string;
}

interface PhoneOptions {
  name: string;
  language?: string;
  /** A contact without `phone` gets a random number. */
  contacts?: { name: string; phone?: string }[];
}

export function createLocation(point = SOWETO, ageMs = 0) {
  return { ...point, accuracyM: 12, at: new Date(Date.now() - ageMs).toISOString() };
}

/** One second of a mu-law square wave whose loudness varies like speech. */
function createAudioSamples(sequence: number) {
  return Uint8Array.from({ length: CHUNK_SAMPLE_COUNT }, (_value, index) => {
    const magnitude = Math.round(60 + 55 * Math.sin(sequence * 1.7 + Math.floor(index / 2000) * 2.3));
    return index % 32 < 16 ? magnitude : 0x80 | magnitude;
  });
}

/** A signed-in account that speaks the phone's alert protocol, without the app. */
export class PhoneClient {
  readonly phone = createPhoneNumber();
  alertId = '';
  token = '';
  private contactPhones: string[] = [];
  private socket: WebSocket | undefined;
  private readonly frames: Frame[] = [];
  private readonly inbox: Inbox;

  private constructor(private readonly servers: Servers) {
    this.inbox = new Inbox(servers.inboxUrl);
  }

  static async signUp(
    servers: Servers,
    { name, language = 'en', contacts = [{ name: 'Sister' }] }: PhoneOptions,
  ) {
    const client = new PhoneClient(servers);
    const { phone } = client;
    await client.callApi('POST', '/auth/verification-codes', { phone, language });
    const code = /\d{6}/.exec(await client.inbox.waitForSms(phone))![0];
    const response = await client.callApi('POST', '/auth/sessions', { phone, code });
    client.token = ((await response.json()) as { token: string }).token;
    await client.callApi('PATCH', '/account', { displayName: name, language });
    const savedContacts = contacts.map((contact) => ({
      id: randomUUID(),
      phone: createPhoneNumber(),
      notifyOnPanic: true,
      ...contact,
    }));
    await client.callApi('PUT', '/contacts', savedContacts);
    client.contactPhones = savedContacts.map((contact) => contact.phone);
    return client;
  }

  async callApi(method: string, path: string, body: object) {
    const response = await fetch(`${this.servers.apiUrl}${path}`, {
      method,
      headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${this.token}` },
      body: JSON.stringify(body),
    });
    expect(response.ok, `status=${response.status} for ${method} ${path}`).toBe(true);
    return response;
  }

  /** `fields` override those of the `alert.start` frame. */
  async startAlert(fields: object = {}) {
    this.alertId = randomUUID();
    await this.sendEvent('alert.start', {
      startedAt: new Date().toISOString(),
      ageMs: 0,
      location: createLocation(),
      batteryLevel: 0.34,
      ...fields,
    });
  }

  sendPing(point: typeof SOWETO, ageMs = 0) {
    return this.sendEvent('ping', createLocation(point, ageMs));
  }

  async sendAudio(firstSequence: number, chunkCount: number) {
    for (let sequence = firstSequence; sequence < firstSequence + chunkCount; sequence += 1) {
      const header = Buffer.from(`01${this.alertId.replaceAll('-', '')}0000`, 'hex');
      header.writeUInt16BE(sequence, 17);
      await this.sendAndAwaitAck('audio.chunk', Buffer.concat([header, createAudioSamples(sequence)]));
    }
  }

  cancelAlert() {
    return this.sendEvent('alert.cancel', { elapsedMs: 4000 });
  }

  resolveAlert({ isDuress } = { isDuress: false }) {
    return this.sendEvent('alert.resolve', { isDuress });
  }

  /** The link in the first contact's SMS. */
  async getTrackingUrl() {
    const linkPattern = /http\S+\/t\/[\w-]+/;
    return linkPattern.exec(await this.inbox.waitForSms(this.contactPhones[0]!, linkPattern))![0];
  }

  private sendEvent(type: string, fields: object) {
    return this.sendAndAwaitAck(type, JSON.stringify({ type, alertId: this.alertId, ...fields }));
  }

  private async sendAndAwaitAck(event: string, data: string | Buffer) {
    const socket = this.socket?.readyState === WebSocket.OPEN ? this.socket : await this.openSocket();
    this.frames.length = 0;
    socket.send(data);
    const findReply = () => this.frames.find((frame) => frame.type === 'error' || frame.event === event);
    await expect.poll(findReply, POLL_OPTIONS).toMatchObject({ type: 'event.ack' });
  }

  private async openSocket() {
    const socket = new WebSocket(`${this.servers.apiUrl.replace('http', 'ws')}/alerts/socket`);
    socket.on('message', (data) => this.frames.push(JSON.parse(String(data)) as Frame));
    await once(socket, 'open');
    const heartbeat = setInterval(
      () => socket.send(JSON.stringify({ type: 'heartbeat' })),
      HEARTBEAT_INTERVAL_MS,
    );
    socket.on('close', () => clearInterval(heartbeat));
    socket.send(JSON.stringify({ type: 'auth', token: this.token }));
    this.socket = socket;
    return socket;
  }
}

/** Signs up and raises an alert. The socket stays open until the servers stop. */
export async function raiseAlert(servers: Servers, options: PhoneOptions, startFields: object = {}) {
  const client = await PhoneClient.signUp(servers, options);
  await client.startAlert(startFields);
  return client;
}
