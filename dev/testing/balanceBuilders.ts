import type { BalanceRow, PlayerBalance } from '@domain/contracts';
import { sumPence } from '@domain/ledger';

import { buildAttendee, buildFixture } from './builders';

/** Returns an unpaid £5 row of today's fixture. */
export function buildBalanceRow(overrides: Partial<BalanceRow> = {}): BalanceRow {
  const { id: fixtureId, status: fixtureStatus, kickoffAt, feePence } = buildFixture();
  return { ...buildAttendee(), fixtureId, fixtureStatus, kickoffAt, feePence, ...overrides };
}

export function buildPlayerBalance(
  rows: BalanceRow[],
  overrides: Partial<PlayerBalance> = {},
): PlayerBalance {
  return {
    id: 'user-dan',
    userId: 'user-dan',
    name: 'Dan Hughes',
    isGuest: false,
    reference: 'FIVES DAN H',
    paidPence: 0,
    owedPence: sumPence(rows, row => row.owedPence),
    refundDuePence: sumPence(rows, row => row.refundDuePence),
    rows,
    ...overrides,
  };
}
