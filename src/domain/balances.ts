import type { BalanceRow, PlayerBalance } from './contracts';
import { getMarkPaidPence, getPaidPence, sumPence } from './ledger';

export function selectOwedRows(balance: PlayerBalance): BalanceRow[] {
  return balance.rows.filter(row => row.owedPence > 0);
}

export function selectRefundRows(balance: PlayerBalance): BalanceRow[] {
  return balance.rows.filter(row => row.refundDuePence > 0);
}

export function countClaims(balance: PlayerBalance): number {
  return selectOwedRows(balance).filter(row => row.payment === 'claimed').length;
}

/** Returns the amount that marking `rows` paid adds to the collected total. */
export function sumMarkPaidPence(rows: BalanceRow[]): number {
  return sumPence(rows, row => getPaidPence(buildPaidRow(row)) - getPaidPence(row));
}

export function buildPaidRow(row: BalanceRow): BalanceRow {
  const paymentAmountPence = getMarkPaidPence({ feePence: row.feePence }, row);
  return { ...row, payment: 'paid', paymentAmountPence, owedPence: 0 };
}

/** Returns each row once, oldest fixture first. Of two rows with one id, the later is kept. */
export function mergeRows(rows: BalanceRow[]): BalanceRow[] {
  const rowsById = new Map(rows.map(row => [row.id, row]));
  return [...rowsById.values()].sort(
    (first, second) => first.kickoffAt - second.kickoffAt || first.id.localeCompare(second.id),
  );
}
