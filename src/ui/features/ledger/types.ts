import type { Fixture, Ledger, LedgerAttendee } from '@domain/contracts';

/** The fields of a fixture that a row depends on. A payment change alters none of them. */
export type RowFixture = Pick<Fixture, 'id' | 'squadId' | 'feePence' | 'status'>;

export type AttendeeProps = { fixture: Fixture; attendee: LedgerAttendee };

export type AttendeeListProps = { fixture: Fixture; attendees: LedgerAttendee[] };

export type RowProps = {
  fixture: RowFixture;
  attendee: LedgerAttendee;
  isOwn: boolean;
  isUnsynced: boolean;
  isFirst: boolean;
  isLast: boolean;
  onSelect: (attendeeId: string) => void;
};

export type LedgerProps = { fixture: Fixture; ledger: Ledger };

export type LedgerContentProps = LedgerProps & { onSelectAttendee: RowProps['onSelect'] };

export type FixtureSheetProps = AttendeeListProps & { isOpen: boolean; onClose: () => void };
