import type { BalanceRow, PlayerBalance } from './contracts';

export function selectOwedRows(balance: PlayerBalance): BalanceRow[] {
  return balance.rows.filter(row => row.owedPence > 0);
}

export function countClaims(balance: PlayerBalance): number {
  return selectOwedRows(balance).filter(row => row.payment === 'claimed').length;
}
