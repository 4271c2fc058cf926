export const MAX_NAME_LENGTH = 40;

/** The server numbers a name that another member shares, as in `Dan Hughes (2)`. */
const DUPLICATE_NUMBER_PATTERN = / \(\d+\)$/;

export function getInitials(name: string, maxCount: 1 | 2): string {
  const [firstWord = '', ...otherWords] = name.replace(DUPLICATE_NUMBER_PATTERN, '').split(/\s+/);
  return [firstWord, ...otherWords.slice(-1)]
    .slice(0, maxCount)
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export function getFirstName(name: string): string {
  return name.replace(/\s.*/, '');
}
