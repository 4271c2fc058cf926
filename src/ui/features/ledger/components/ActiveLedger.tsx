import type { ReactNode } from 'react';

import { isFixtureFull } from '@domain/attendance';
import { omitOwnAttendee } from '@domain/ledgerFilters';
import { FixtureNotes } from '@ui/features/fixture/components/FixtureNotes';
import { VenueCard } from '@ui/features/venue/components/VenueCard';
import { Column } from '@ui/shared/components';

import { useLedgerFilter } from '../hooks/useLedgerFilter';
import type { LedgerContentProps } from '../types';
import { AttendeeRow } from './AttendeeRow';
import { InvitePlayersCard } from './InvitePlayersCard';
import { LedgerList } from './LedgerList';
import { RemindAllFooter } from './RemindAllFooter';
import { AttendanceCard } from './summary/AttendanceCard';
import { FilterChips } from './summary/FilterChips';
import { LedgerToolbar } from './summary/LedgerToolbar';
import { OwnAvailabilityCard } from './summary/OwnAvailabilityCard';
import { TotalsCard } from './summary/TotalsCard';

/** The ledger of a fixture that is not cancelled. */
export function ActiveLedger(props: LedgerContentProps): ReactNode {
  const { fixture, ledger } = props;
  const { attendees } = ledger;
  const { filter, selectFilter, visibleAttendees } = useLedgerFilter(attendees);
  const ownAttendee = attendees.find(({ id }) => id === fixture.ownAttendee?.id);
  const hasPlayers = omitOwnAttendee(attendees, fixture).length > 0;
  const hasPayments = fixture.feePence > 0 || ledger.totals.collectedPence > 0;
  const isScheduled = fixture.status === 'scheduled';
  const hasReminders =
    (isScheduled && hasPlayers) || attendees.some(({ reminderKind }) => reminderKind !== null);

  return (
    <>
      <LedgerList
        {...props}
        groups={[visibleAttendees]}
        RowComponent={AttendeeRow}
        header={
          <>
            {hasPayments ? (
              <TotalsCard fixture={fixture} ledger={ledger} />
            ) : (
              <AttendanceCard attendees={attendees} />
            )}
            {isScheduled && !isFixtureFull(fixture) && ownAttendee?.availability === 'pending' && (
              <OwnAvailabilityCard fixture={fixture} attendee={ownAttendee} />
            )}
            <Column gap="sm">
              <LedgerToolbar fixture={fixture} attendees={attendees} />
              <FilterChips attendees={attendees} selectedFilter={filter} onSelect={selectFilter} />
            </Column>
          </>
        }
        footer={
          <>
            {isScheduled && !hasPlayers && <InvitePlayersCard squadId={fixture.squadId} />}
            <FixtureNotes fixture={fixture} />
            <VenueCard fixture={fixture} />
          </>
        }
      />
      {hasReminders && <RemindAllFooter fixture={fixture} ledger={ledger} />}
    </>
  );
}
