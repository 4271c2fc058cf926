import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';

import type { Fixture } from '@domain/contracts';

import type { Account } from './server';

export function getLedgerRow(page: Page, name: string) {
  return page.getByRole('button', { name: new RegExp(`^${name}`) });
}

export function getPaidToggle(page: Page, name: string) {
  return page.getByRole('checkbox', { name: `Mark ${name} paid` });
}

export function getSheetButton(page: Page, name: string) {
  return page.getByRole('dialog').getByRole('button', { name });
}

export async function selectRowAction(page: Page, attendeeName: string, actionName: string) {
  await getLedgerRow(page, attendeeName).click();
  await getSheetButton(page, actionName).click();
}

export async function selectMenuItem(page: Page, itemName: string) {
  await page.getByRole('button', { name: 'Fixture options' }).click();
  await getSheetButton(page, itemName).click();
}

/** `total` is a label with its amount, such as `Collected £5.00`. */
export function expectTotal(page: Page, total: string) {
  return expect(page.getByRole('group', { name: total })).toBeVisible();
}

export function addGuest(organiser: Account, fixture: Fixture, name: string) {
  return organiser.sendRequest('POST', `/fixtures/${fixture.id}/guests`, {
    id: randomUUID(),
    name,
  });
}
