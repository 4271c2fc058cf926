import { randomUUID } from 'node:crypto';

import type {
  Availability,
  Fixture,
  LedgerAttendee,
  NewFixture,
  NewSquad,
  PaymentDetailsInput,
  PaymentState,
  Squad,
} from '@domain/contracts';

import type { Account, Server } from './server';

export const KICKOFF_TIME = Date.parse('2027-01-14T19:00Z');

type PlayerSetup = { name: string; availability?: Availability; payment?: PaymentState };

/** Ten players: 9 in, of whom 4 have paid and 2 have claimed. */
export const SAMPLE_PLAYERS: PlayerSetup[] = [
  { name: 'Dan Hughes', availability: 'in' },
  { name: 'Ben Carter', availability: 'in', payment: 'paid' },
  { name: 'Chloe Nwosu', availability: 'in', payment: 'claimed' },
  { name: 'Ellie Shaw', availability: 'in', payment: 'paid' },
  { name: 'Jamie Cole', availability: 'in', payment: 'claimed' },
  { name: 'Marcus Reid', availability: 'in' },
  { name: 'Priya Nair', availability: 'in' },
  { name: 'Sam Okafor', availability: 'in', payment: 'paid' },
  { name: "Siân O'Neill", availability: 'in', payment: 'paid' },
  { name: 'Owen Price' },
];

/** Creates a squad without payment details. */
export function createSquad(organiser: Account, overrides?: Partial<NewSquad>): Promise<Squad> {
  return organiser.sendRequest('POST', '/squads', {
    id: randomUUID(),
    name: 'Thursday Fives',
    sport: 'Five-a-side',
    defaultFeePence: 500,
    ...overrides,
  });
}

export function savePaymentDetails(
  organiser: Account,
  squad: Squad,
  overrides?: Partial<PaymentDetailsInput>,
) {
  return organiser.sendRequest('PUT', `/squads/${squad.id}/payment-details`, {
    accountName: 'Alex Doyle',
    sortCode: '123456',
    accountNumber: '01234567',
    paymentLinkUrl: 'https://monzo.me/alexdoyle',
    referenceHint: 'FIVES',
    ...overrides,
  });
}

export async function joinSquad(organiser: Account, squad: Squad, player: Account) {
  const invite = await organiser.sendRequest('GET', `/squads/${squad.id}/invite`);
  await player.sendRequest('POST', `/invites/${invite.code}/join`);
}

export function createFixture(
  organiser: Account,
  squad: Squad,
  overrides?: Partial<NewFixture>,
): Promise<Fixture> {
  return organiser.sendRequest('POST', `/squads/${squad.id}/fixtures`, {
    id: randomUUID(),
    venueName: 'Kirkstall Sports Hub, Pitch 4',
    venueAddress: '12 Mill Lane, Leeds LS5 3BW',
    lat: 53.8155,
    lng: -1.6017,
    kickoffAt: KICKOFF_TIME,
    feePence: 500,
    ...overrides,
  });
}

/** Sets the rows of the named players as the organiser, and resolves to those rows. */
export async function updateAttendees(organiser: Account, fixture: Fixture, setups: PlayerSetup[]) {
  const ledger = await organiser.sendRequest('GET', `/fixtures/${fixture.id}/ledger`);
  const attendees: LedgerAttendee[] = [];
  for (const { name, availability, payment } of setups) {
    const attendee = ledger.attendees.find(row => row.name === name);
    if (availability) {
      await organiser.sendRequest('PUT', `/attendees/${attendee.id}/availability`, {
        availability,
      });
    }
    if (payment) {
      await organiser.sendRequest('PUT', `/attendees/${attendee.id}/payment`, { payment });
    }
    attendees.push(attendee);
  }
  return attendees;
}

type ScenarioSetup = {
  players?: PlayerSetup[];
  squad?: Partial<NewSquad>;
  paymentDetails?: Partial<PaymentDetailsInput>;
  fixture?: Partial<NewFixture>;
};

/** Creates Alex Doyle's squad with payment details, its players and a £5 fixture at 19:00 today. */
export async function createScenario(server: Server, setup: ScenarioSetup = {}) {
  const playerSetups = setup.players ?? [{ name: 'Dan Hughes' }];
  const organiser = await server.createAccount('Alex Doyle');
  const squad = await createSquad(organiser, setup.squad);
  await savePaymentDetails(organiser, squad, setup.paymentDetails);
  const players: Account[] = [];
  for (const { name } of playerSetups) {
    const player = await server.createAccount(name);
    await joinSquad(organiser, squad, player);
    players.push(player);
  }
  const fixture = await createFixture(organiser, squad, setup.fixture);
  const attendees = await updateAttendees(organiser, fixture, playerSetups);
  return { organiser, players, squad, fixture, attendees };
}
