export const MAX_REFERENCE_LENGTH = 18;
export const MAX_PAYMENT_LINK_LENGTH = 500;

/** Returns a typed or pasted bank number in upper case, without spaces, dashes or hidden marks. */
export function normaliseBankNumber(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\s\p{Pd}\p{Cf}\u2212]/gu, '')
    .toUpperCase();
}

/** Previews the reference that the server builds from `referenceHint` for a payer's `suffix`. */
export function previewReference(referenceHint: string, suffix: string): string {
  const hint = referenceHint
    .normalize('NFKD')
    .toUpperCase()
    .replace(/[^A-Z0-9 ]/g, '')
    .replace(/ +/g, ' ')
    .trim();
  const truncatedHint = hint.slice(0, MAX_REFERENCE_LENGTH - suffix.length - 1).trim();
  return `${truncatedHint} ${suffix}`.trim();
}
