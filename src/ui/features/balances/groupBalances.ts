import { selectRefundRows } from '@domain/balances';
import type { BalanceRow, PlayerBalance } from '@domain/contracts';

export type BalanceItem = { id: string; balance: PlayerBalance; refundRow?: BalanceRow };

type BalanceGroups = Record<'debtors' | 'refunds' | 'settledPlayers', BalanceItem[]>;

export function groupBalances(balances: PlayerBalance[]): BalanceGroups {
  const players = balances.map(balance => ({ id: balance.id, balance }));
  return {
    debtors: players.filter(({ balance }) => balance.owedPence > 0),
    refunds: balances.flatMap(balance =>
      selectRefundRows(balance).map(refundRow => ({ id: refundRow.id, balance, refundRow })),
    ),
    settledPlayers: players.filter(
      ({ balance }) => balance.owedPence + balance.refundDuePence === 0,
    ),
  };
}
