import { randomUUID } from 'node:crypto';
import { type APIRequestContext, expect } from '@playwright/test';

import type { Credentials } from '@domain/contracts';

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;
/** Every test starts with the clock frozen at 12:30 on Thursday 14 January 2027. */
export const START_TIME = Date.parse('2027-01-14T12:30Z');

export type Account = Credentials & { sendRequest: Server['sendRequest'] };

/** The dev server: its API, clock and mailboxes. */
export class Server {
  currentTime = START_TIME;
  readonly clockListeners: ((time: number) => Promise<void>)[] = [];
  private readonly request: APIRequestContext;

  constructor(request: APIRequestContext) {
    this.request = request;
  }

  /** Resolves to the JSON body, and fails the test on an error status. */
  async sendRequest(method: string, path: string, data?: object, token?: string) {
    const headers = token ? { Authorization: `Bearer ${token}` } : undefined;
    const response = await this.request.fetch(`/api${path}`, { method, data, headers });
    await expect(response).toBeOK();
    return response.status() === 204 ? null : response.json();
  }

  async createAccount(displayName: string | null): Promise<Account> {
    const email = `${randomUUID().slice(0, 8)}@example.com`;
    const credentials = await this.sendRequest('POST', '/dev/sessions', { email, displayName });
    return {
      ...credentials,
      sendRequest: (method, path, data) => this.sendRequest(method, path, data, credentials.token),
    };
  }

  /** Freezes the server and every open app at `time`, and runs the jobs that are due. */
  async setClock(time: number) {
    this.currentTime = time;
    await this.sendRequest('PUT', '/dev/clock', { now: time });
    await Promise.all(this.clockListeners.map(listener => listener(time)));
  }

  async listEmails(address: string) {
    const emails = await this.sendRequest('GET', '/dev/emails');
    return emails.filter(email => email.to === address);
  }
}
