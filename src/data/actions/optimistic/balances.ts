import type { BalanceRow, Balances, PlayerBalance } from '@domain/contracts';
import { getPaidPence, sumPence } from '@domain/ledger';

import type { PendingAction } from '../types';
import { applyActionsToAttendee } from './attendee';
import { getFixtureChanges } from './fixture';

function applyActionsToRow(row: BalanceRow, pendingActions: PendingAction[]): BalanceRow {
  const { feePence = row.feePence, status = row.fixtureStatus } = getFixtureChanges(
    row.fixtureId,
    pendingActions,
  );
  const updatedRow = { ...row, feePence, fixtureStatus: status };
  return applyActionsToAttendee(updatedRow, { feePence, status }, pendingActions);
}

function applyActionsToPlayer(
  player: PlayerBalance,
  pendingActions: PendingAction[],
): PlayerBalance {
  const rows = player.rows.map(row => applyActionsToRow(row, pendingActions));
  const paidChangePence = sumPence(rows, getPaidPence) - sumPence(player.rows, getPaidPence);
  return {
    ...player,
    rows,
    paidPence: player.paidPence + paidChangePence,
    owedPence: sumPence(rows, row => row.owedPence),
    refundDuePence: sumPence(rows, row => row.refundDuePence),
  };
}

export function applyActionsToBalances(
  balances: Balances,
  pendingActions: PendingAction[],
): Balances {
  const players = balances.players.map(player => applyActionsToPlayer(player, pendingActions));
  const paidChangePence =
    sumPence(players, player => player.paidPence) -
    sumPence(balances.players, player => player.paidPence);
  return {
    players,
    collectedPence: balances.collectedPence + paidChangePence,
    owedPence: sumPence(players, player => player.owedPence),
    refundDuePence: sumPence(players, player => player.refundDuePence),
  };
}
