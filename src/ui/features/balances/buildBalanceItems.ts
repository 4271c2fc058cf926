import { selectRefundRows } from '@domain/balances';
import type { BalanceRow, PlayerBalance } from '@domain/contracts';

type SectionName = 'toRefund' | 'paidUp';

type Entry =
  | { type: 'player'; key: string; balance: PlayerBalance }
  | { type: 'refund'; key: string; balance: PlayerBalance; row: BalanceRow };

export type BalanceItem =
  { type: 'heading'; key: SectionName } | (Entry & { isFirst: boolean; isLast: boolean });

function buildPlayerEntry(balance: PlayerBalance): Entry {
  return { type: 'player', key: balance.id, balance };
}

function buildRefundEntries(balance: PlayerBalance): Entry[] {
  return selectRefundRows(balance).map(row => ({ type: 'refund', key: row.id, balance, row }));
}

function buildCard(entries: Entry[]): BalanceItem[] {
  return entries.map((entry, index) => ({
    ...entry,
    isFirst: index === 0,
    isLast: index === entries.length - 1,
  }));
}

function buildSection(name: SectionName, entries: Entry[]): BalanceItem[] {
  return entries.length === 0 ? [] : [{ type: 'heading', key: name }, ...buildCard(entries)];
}

/** Flattens `balances` into one list: debtors, then refunds due, then settled players. */
export function buildBalanceItems(balances: PlayerBalance[]): BalanceItem[] {
  const debtors = balances.filter(balance => balance.owedPence > 0);
  const settledPlayers = balances.filter(
    balance => balance.owedPence + balance.refundDuePence === 0,
  );
  return [
    ...buildCard(debtors.map(buildPlayerEntry)),
    ...buildSection('toRefund', balances.flatMap(buildRefundEntries)),
    ...buildSection('paidUp', settledPlayers.map(buildPlayerEntry)),
  ];
}
