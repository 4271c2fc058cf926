const MAX_FEE_PENCE = 100_000;

export type FeeError = 'required' | 'notANumber' | 'negative' | 'tooManyDecimals' | 'tooHigh';

export type FeeParseResult = { pence: number } | { error: FeeError };

/** Returns `1234.50` for 123450. */
export function formatDecimalPounds(pence: number): string {
  return (pence / 100).toFixed(2);
}

/** Returns `£1,234.50` for 123450. */
export function formatPence(pence: number): string {
  return `£${formatDecimalPounds(pence).replace(/\B(?=(\d{3})+\.)/g, ',')}`;
}

/** Parses an amount in pounds. A comma before three digits groups thousands; any other is decimal. */
export function parseFee(text: string): FeeParseResult {
  const amount = text
    .replace(/[£\s]/g, '')
    .replace(/^([1-9]\d{0,2}),(\d{3})\b/, '$1$2')
    .replace(',', '.');
  if (amount === '') {
    return { error: 'required' };
  }
  if (!/^-?(\d+\.?\d*|\.\d+)$/.test(amount)) {
    return { error: 'notANumber' };
  }
  if (amount.startsWith('-')) {
    return { error: 'negative' };
  }
  if (/\.\d{3}/.test(amount)) {
    return { error: 'tooManyDecimals' };
  }
  const pence = Math.round(Number(amount) * 100);
  return pence > MAX_FEE_PENCE ? { error: 'tooHigh' } : { pence };
}
