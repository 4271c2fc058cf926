import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { useUnsyncedActions } from '@data/actions/hooks';
import { selectFixtureActions } from '@data/actions/optimistic/fixture';
import type { Attendee, FixtureSummary } from '@domain/contracts';
import { describeAttendance } from '@ui/features/fixture/describeFixture';
import { Badge, DateTile, ListRow, Row, SyncBadge } from '@ui/shared/components';
import { formatDayAndMonth, formatWeekdayTime } from '@ui/shared/format/dates';
import { useCurrentTime } from '@ui/shared/hooks/useCurrentTime';
import { spacing } from '@ui/shared/theme';

import { describeOwnPayment, describeReply } from '../describeFixtureRow';
import { CollectionProgress } from './CollectionProgress';

function OwnStatus({ attendee }: { attendee: Attendee }): ReactNode {
  const paymentBadge = describeOwnPayment(attendee);
  return (
    <Row canWrap>
      <Badge {...describeReply(attendee)} />
      {paymentBadge && <Badge {...paymentBadge} />}
    </Row>
  );
}

export function UpcomingFixture({ fixture }: { fixture: FixtureSummary }): ReactNode {
  const navigation = useNavigation();
  const now = useCurrentTime();
  const isUnsynced = selectFixtureActions(fixture.id, useUnsyncedActions()).length > 0;
  const { kickoffAt, ledgerSummary, ownAttendee } = fixture;

  function openFixture(): void {
    navigation.navigate('Fixture', { fixtureId: fixture.id });
  }

  return (
    <View style={styles.container}>
      <ListRow
        title={formatWeekdayTime(kickoffAt, now)}
        subtitle={`${fixture.venueName} · ${describeAttendance(fixture).replaceAll(' ', '\u00a0')}`}
        leading={<DateTile timestamp={kickoffAt} isUpcoming />}
        accessibilityDetail={formatDayAndMonth(kickoffAt)}
        hasChevron
        onPress={openFixture}
      />
      {/* Extends the row's touch target, while screen readers read the content as plain text. */}
      <Pressable accessible={false} tabIndex={-1} onPress={openFixture} style={styles.status}>
        {ledgerSummary ? (
          <CollectionProgress feePence={fixture.feePence} summary={ledgerSummary} />
        ) : (
          ownAttendee && <OwnStatus attendee={ownAttendee} />
        )}
        {isUnsynced && (
          <Row>
            <SyncBadge />
          </Row>
        )}
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: 6 },
  status: { gap: spacing.md, padding: 14, paddingTop: spacing.xs },
});
