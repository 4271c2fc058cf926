import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { FixtureSummary } from '@domain/contracts';
import { Badge, DateTile, ListRow } from '@ui/shared/components';
import { formatDayAndMonth, formatWeekdayTime } from '@ui/shared/format/dates';
import { useCurrentTime } from '@ui/shared/hooks/useCurrentTime';

import { describeClosedFixture, describeClosedStatus } from '../describeFixtureRow';

/** A fixture that has ended or been cancelled. */
export function ClosedFixtureRow({ fixture }: { fixture: FixtureSummary }): ReactNode {
  const navigation = useNavigation();
  const now = useCurrentTime();
  const badge = describeClosedStatus(fixture);
  return (
    <ListRow
      title={formatWeekdayTime(fixture.kickoffAt, now)}
      subtitle={describeClosedFixture(fixture)}
      leading={<DateTile timestamp={fixture.kickoffAt} isUpcoming={false} />}
      trailing={badge && <Badge {...badge} />}
      accessibilityDetail={[formatDayAndMonth(fixture.kickoffAt), badge?.label]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.navigate('Fixture', { fixtureId: fixture.id })}
    />
  );
}
