import { expect } from '@playwright/test';
import { randomInt } from 'node:crypto';

/** Returns a random South African mobile number in E.164, so that tests share no rate limit or inbox. */
export function createPhoneNumber() {
  return `+2782${randomInt(6_000_000, 10_000_000)}`;
}

/** Reads what the SMS and mail stand-ins have received. */
export class Inbox {
  constructor(private readonly url: string) {}

  async getSmsBodies(phone: string) {
    const messages = (await (await fetch(`${this.url}/messages`)).json()) as { to: string; body: string }[];
    return messages.filter((message) => message.to === phone).map((message) => message.body);
  }

  /** Returns the newest SMS to `phone` that matches `pattern`, once there are `count` of them. */
  async waitForSms(phone: string, pattern = /./, count = 1) {
    const getMatches = async () => (await this.getSmsBodies(phone)).filter((body) => pattern.test(body));
    await expect
      .poll(async () => (await getMatches()).length, `SMS count for phone=${phone}, pattern=${pattern}`)
      .toBeGreaterThanOrEqual(count);
    return (await getMatches()).at(-1)!;
  }

  async getMail() {
    return (await (await fetch(`${this.url}/mail`)).json()) as {
      to: string;
      subject: string;
      body: string;
    }[];
  }
}
