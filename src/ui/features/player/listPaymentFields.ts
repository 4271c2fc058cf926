import type { PaymentInstructions } from '@domain/contracts';
import { formatInGroupsOfFour, formatSortCode } from '@domain/grouping';

const FIELD_NAMES = ['accountName', 'sortCode', 'accountNumber', 'iban', 'reference'] as const;

type FieldName = (typeof FIELD_NAMES)[number];

/** `value` has no separators, because banking apps reject or truncate them on paste. */
export type PaymentField = { name: FieldName; value: string; formattedValue: string };

const FORMATTERS: Partial<Record<FieldName, (value: string) => string>> = {
  sortCode: formatSortCode,
  iban: formatInGroupsOfFour,
};

export function listPaymentFields(instructions: PaymentInstructions): PaymentField[] {
  return FIELD_NAMES.flatMap(name => {
    const value = instructions[name];
    return value === null
      ? []
      : [{ name, value, formattedValue: FORMATTERS[name]?.(value) ?? value }];
  });
}
