import type { Page } from '@playwright/test';

import type { Fixture, LedgerAttendee } from '@domain/contracts';

import { addGuest } from './ledger';
import type { Account } from './server';

export async function getGuestUrl(organiser: Account, fixture: Fixture): Promise<string> {
  const ledger = await organiser.sendRequest('GET', `/fixtures/${fixture.id}/ledger`);
  return ledger.guestUrl;
}

export async function listGuests(organiser: Account, fixture: Fixture): Promise<LedgerAttendee[]> {
  const ledger = await organiser.sendRequest('GET', `/fixtures/${fixture.id}/ledger`);
  return ledger.attendees.filter(attendee => attendee.isGuest);
}

export async function addGuests(organiser: Account, fixture: Fixture, names: string[]) {
  for (const name of names) {
    await addGuest(organiser, fixture, name);
  }
}

/** Submits the guest page's form, and waits for the confirmation. */
export async function submitGuestClaim(page: Page, name: string) {
  await page.getByLabel('Your name (optional)').fill(name);
  await page.getByRole('button', { name: "I've paid" }).click();
  await page.getByRole('heading', { name: `Thanks, ${name}` }).waitFor();
}

export async function openAddGuestSheet(page: Page) {
  await page.getByRole('button', { name: 'Add guest' }).click();
  return page.getByRole('dialog', { name: 'Add guest' });
}
