import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';

import type { Server } from './server';

export function generateEmail() {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

export async function submitEmail(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
}

export async function readLatestCode(server: Server, email: string): Promise<string> {
  const emails = await server.listEmails(email);
  return emails.findLast(({ subject }) => subject.endsWith('code')).subject.slice(0, 6);
}

/** Opens the code screen from Sign in, and resolves to the emailed code. */
export async function requestCode(page: Page, server: Server, email: string) {
  await submitEmail(page, email);
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
  return readLatestCode(server, email);
}

export function enterCode(page: Page, code: string) {
  return page.getByRole('textbox', { name: '6-digit code' }).fill(code);
}

export function getIncorrectCode(correctCode: string) {
  return correctCode === '482917' ? '482918' : '482917';
}

export async function signInWithEmail(page: Page, server: Server, email: string) {
  await enterCode(page, await requestCode(page, server, email));
}

export async function chooseName(page: Page, displayName: string) {
  await page.getByRole('textbox', { name: 'Name' }).fill(displayName);
  await page.getByRole('button', { name: 'Continue' }).click();
}
