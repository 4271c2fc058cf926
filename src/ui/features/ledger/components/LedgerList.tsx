import { FlashList } from '@shopify/flash-list';
import { replaceEqualDeep } from '@tanstack/react-query';
import { type ComponentType, memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useUnsyncedActions } from '@data/actions/hooks';
import type { LedgerAttendee } from '@domain/contracts';
import { filterAttendees } from '@domain/ledgerFilters';
import { FixtureHero } from '@ui/features/fixture/components/FixtureHero';
import { Column } from '@ui/shared/components';
import { useRefreshControl } from '@ui/shared/hooks/useRefreshControl';
import { spacing } from '@ui/shared/theme';

import { hasQueuedAction } from '../queuedActions';
import type { LedgerContentProps, RowProps } from '../types';

type RowComponentProps = { RowComponent: ComponentType<RowProps> };

// Props are compared by value: a row with a pending action is a new object on every queue change.
const MemoisedRow = memo(
  ({ RowComponent, ...rowProps }: RowComponentProps & RowProps) => <RowComponent {...rowProps} />,
  (previousProps, nextProps) => replaceEqualDeep(previousProps, nextProps) === previousProps,
);

type LedgerListProps = LedgerContentProps &
  RowComponentProps & {
    /** The rows of each card. */
    groups: LedgerAttendee[][];
    header: ReactNode;
    footer?: ReactNode;
  };

/** The scrolling part of the ledger: the hero, `header`, the virtualised rows and `footer`. */
export function LedgerList({
  fixture,
  ledger,
  groups,
  header,
  footer,
  RowComponent,
  onSelectAttendee,
}: LedgerListProps): ReactNode {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl();
  const unsyncedActions = useUnsyncedActions();
  const { id, squadId, feePence, status } = fixture;
  // Unlike `fixture.inCount`, the ledger includes pending changes to other attendees.
  const inCount = filterAttendees(ledger.attendees, 'in').length;
  const items = groups.flatMap(attendees =>
    attendees.map((attendee, index) => ({
      attendee,
      isFirst: index === 0,
      isLast: index === attendees.length - 1,
    })),
  );

  return (
    <FlashList
      data={items}
      keyExtractor={item => item.attendee.id}
      renderItem={({ item }) => (
        <MemoisedRow
          {...item}
          RowComponent={RowComponent}
          fixture={{ id, squadId, feePence, status }}
          isOwn={item.attendee.id === fixture.ownAttendee?.id}
          isUnsynced={hasQueuedAction(item.attendee, unsyncedActions)}
          onSelect={onSelectAttendee}
        />
      )}
      // By default the scroll offset follows the first visible row when that row is reordered.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      contentContainerStyle={{ paddingBottom: insets.bottom }}
      ListHeaderComponent={
        <>
          <FixtureHero fixture={{ ...fixture, inCount }} />
          <Column gap="md" style={styles.header}>
            {header}
          </Column>
        </>
      }
      ListFooterComponent={
        <Column gap="md" style={styles.footer}>
          {footer}
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm, paddingHorizontal: spacing.gutter },
  footer: { padding: spacing.gutter, paddingTop: spacing.md },
});
