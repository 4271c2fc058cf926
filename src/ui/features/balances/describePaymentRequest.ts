import { t } from 'i18next';

import type { BalanceRow, PaymentDetails, PlayerBalance } from '@domain/contracts';
import { formatInGroupsOfFour, formatSortCode } from '@domain/grouping';
import { sumPence } from '@domain/ledger';
import { formatPence } from '@domain/money';
import { formatDateTime } from '@ui/shared/format/dates';

export type PaymentRequest = Pick<PlayerBalance, 'name' | 'reference'> & {
  rows: Pick<BalanceRow, 'kickoffAt' | 'owedPence'>[];
};

function describeDebt(squadName: string, { name, rows }: PaymentRequest): string[] {
  const owedRows = rows.filter(row => row.owedPence > 0);
  const amount = formatPence(sumPence(owedRows, row => row.owedPence));
  return [
    t('balances.request.summary', { name, amount, squadName }),
    ...owedRows.map(row => `• ${formatDateTime(row.kickoffAt)} – ${formatPence(row.owedPence)}`),
  ];
}

function describePaymentDetails(details: PaymentDetails, reference: string | null): string[] {
  const fields = [
    ['accountName', details.accountName],
    ['sortCode', details.sortCode && formatSortCode(details.sortCode)],
    ['accountNumber', details.accountNumber],
    ['iban', details.iban && formatInGroupsOfFour(details.iban)],
    ['reference', reference],
    ['paymentLink', details.paymentLinkUrl],
  ] as const;
  return fields.flatMap(([key, value]) => (value ? [t(`balances.request.${key}`, { value })] : []));
}

/** Returns the text of a chat message that asks one player or guest to pay. */
export function describePaymentRequest(
  squadName: string,
  details: PaymentDetails,
  request: PaymentRequest,
): string {
  return [
    ...describeDebt(squadName, request),
    '',
    ...describePaymentDetails(details, request.reference),
  ].join('\n');
}
