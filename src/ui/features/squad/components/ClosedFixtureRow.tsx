import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { FixtureSummary } from '@domain/contracts';
import { Badge, DateTile, ListRow } from '@ui/shared/components';
import { formatDayAndMonth } from '@ui/shared/format/dates';
import { useKickoffTitle } from '@ui/shared/hooks/useKickoffTitle';

import { describeClosedFixture, describeClosedStatus } from '../describeFixtureRow';

/** A fixture that has ended or been cancelled. */
export function ClosedFixtureRow({ fixture }: { fixture: FixtureSummary }): ReactNode {
  const navigation = useNavigation();
  const title = useKickoffTitle(fixture.kickoffAt);
  const badge = describeClosedStatus(fixture);
  return (
    <ListRow
      title={title}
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
