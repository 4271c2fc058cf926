/** Returns `12-34-56` for `123456`. */
export function formatSortCode(sortCode: string): string {
  return sortCode.replace(/..(?!$)/g, '$&-');
}

/** Returns an IBAN or an invite code in groups of four characters. */
export function formatInGroupsOfFour(text: string): string {
  return text.replace(/.{4}(?!$)/g, '$& ');
}
