import { useState } from 'react';

import type { LedgerAttendee } from '@domain/contracts';
import { filterAttendees, type LedgerFilter } from '@domain/ledgerFilters';

type FilterSelection = { filter: LedgerFilter; matchedIds: Set<string> };

type FilteredLedger = {
  filter: LedgerFilter;
  selectFilter: (filter: LedgerFilter) => void;
  visibleAttendees: LedgerAttendee[];
};

/**
 * A row that stops matching stays visible until a filter is selected again, so that marking it paid
 * does not move the rows below it.
 */
export function useLedgerFilter(attendees: LedgerAttendee[]): FilteredLedger {
  const [{ filter, matchedIds }, setSelection] = useState<FilterSelection>({
    filter: 'all',
    matchedIds: new Set(),
  });
  const newIds = filterAttendees(attendees, filter)
    .map(({ id }) => id)
    .filter(id => !matchedIds.has(id));
  if (newIds.length > 0) {
    setSelection({ filter, matchedIds: new Set([...matchedIds, ...newIds]) });
  }

  return {
    filter,
    selectFilter: nextFilter => setSelection({ filter: nextFilter, matchedIds: new Set() }),
    visibleAttendees: attendees.filter(({ id }) => matchedIds.has(id)),
  };
}
