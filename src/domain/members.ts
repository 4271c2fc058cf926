import type { Member } from './contracts';
import { sumPence } from './ledger';

export const MAX_MEMBER_COUNT = 200;

function buildSearchKey(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f\s'’]/g, '')
    .toLowerCase();
}

/** Matches any part of a name, ignoring case, accents, spaces and apostrophes. */
export function searchMembers(members: Member[], searchText: string): Member[] {
  const searchKey = buildSearchKey(searchText);
  return members.filter(({ name }) => buildSearchKey(name).includes(searchKey));
}

/** Returns the part of a debt that ends with the membership, which removes the upcoming rows. */
export function sumUpcomingOwedPence(
  rows: { kickoffAt: number; owedPence: number }[],
  now: number,
): number {
  return sumPence(rows, ({ kickoffAt, owedPence }) => (kickoffAt > now ? owedPence : 0));
}
