import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LedgerAttendee } from '@domain/contracts';
import { filterAttendees, LEDGER_FILTERS, type LedgerFilter } from '@domain/ledgerFilters';
import { Chip, ChipGroup } from '@ui/shared/components';

type FilterChipsProps = {
  attendees: LedgerAttendee[];
  selectedFilter: LedgerFilter;
  onSelect: (filter: LedgerFilter) => void;
};

export function FilterChips({ attendees, selectedFilter, onSelect }: FilterChipsProps): ReactNode {
  const { t } = useTranslation();
  const options = LEDGER_FILTERS.map(filter => ({
    filter,
    count: filterAttendees(attendees, filter).length,
  })).filter(({ filter, count }) => count > 0 || filter === selectedFilter);

  return (
    <ChipGroup overflow="scroll">
      {options.map(({ filter, count }) => (
        <Chip
          key={filter}
          role="radio"
          label={t(`ledger.filters.${filter}`, { count })}
          isSelected={filter === selectedFilter}
          onPress={() => onSelect(filter)}
        />
      ))}
    </ChipGroup>
  );
}
