import type { NewFixture } from '@domain/contracts';

import { createFixture, createScenario, KICKOFF_TIME, updateAttendees } from './scenarios';
import { DAY_MS, type Server } from './server';

type Scenario = Awaited<ReturnType<typeof createScenario>>;

/** Adds a fixture `weekCount` weeks before today's, and sets the rows of the named players. */
export async function addPastFixture(
  { organiser, squad }: Scenario,
  weekCount: number,
  players: Parameters<typeof updateAttendees>[2] = [],
  overrides?: Partial<NewFixture>,
) {
  const kickoffAt = KICKOFF_TIME - weekCount * 7 * DAY_MS;
  const fixture = await createFixture(organiser, squad, { kickoffAt, ...overrides });
  await updateAttendees(organiser, fixture, players);
  return fixture;
}

/** Adds a cancelled fixture on 31 December, for which `name` has paid. */
export async function addRefundDue(scenario: Scenario, name: string) {
  const fixture = await addPastFixture(scenario, 2, [
    { name, availability: 'in', payment: 'paid' },
  ]);
  await scenario.organiser.sendRequest('POST', `/fixtures/${fixture.id}/cancel`);
}

/** Creates a squad in which Dan Hughes owes £5 for each of 17 December, 7 January and today. */
export async function createDebtScenario(server: Server) {
  const players = [{ name: 'Dan Hughes', availability: 'in' as const }];
  const scenario = await createScenario(server, { players });
  await addPastFixture(scenario, 1, players);
  await addPastFixture(scenario, 4, players);
  return scenario;
}
