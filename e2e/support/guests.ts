import { randomUUID } from 'node:crypto';

import type { Fixture, LedgerAttendee } from '@domain/contracts';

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
    await organiser.sendRequest('POST', `/fixtures/${fixture.id}/guests`, {
      id: randomUUID(),
      name,
    });
  }
}
