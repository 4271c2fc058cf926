import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, CardList, IconTile, ListRow, Section } from '@ui/shared/components';

import type { FixtureSchedule } from '../hooks/useFixtureSchedule';
import { useCurrentSquad } from '../SquadContext';
import { ClosedFixtureRow } from './ClosedFixtureRow';
import { NewFixtureRow } from './NewFixtureRow';
import { RepeatFixtureRow } from './RepeatFixtureRow';
import { UpcomingFixture } from './UpcomingFixture';

export function UpcomingSection({ schedule }: { schedule: FixtureSchedule }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const squad = useCurrentSquad();
  const { upcomingFixtures, unsyncedFixtures, repeatedFixture } = schedule;
  const isOrganiser = squad.role === 'organiser';
  return (
    <Section
      title={t('squad.upcoming')}
      trailing={
        isOrganiser && (
          <Button
            label={t('squad.newFixture')}
            icon="plus"
            size="small"
            onPress={() => navigation.navigate('CreateFixture', { squadId: squad.id })}
          />
        )
      }
    >
      <CardList>
        {upcomingFixtures.length + unsyncedFixtures.length === 0 && (
          <ListRow
            title={t('squad.noUpcomingTitle')}
            subtitle={t(`squad.noUpcomingMessage.${squad.role}`)}
            leading={<IconTile icon="calendar-blank-outline" tone="neutral" size={48} />}
          />
        )}
        {upcomingFixtures.map(fixture =>
          fixture.status === 'cancelled' ? (
            <ClosedFixtureRow key={fixture.id} fixture={fixture} />
          ) : (
            <UpcomingFixture key={fixture.id} fixture={fixture} />
          ),
        )}
        {unsyncedFixtures.map(fixture => (
          <NewFixtureRow key={fixture.id} fixture={fixture} isUnsynced />
        ))}
        {isOrganiser && repeatedFixture && <RepeatFixtureRow fixture={repeatedFixture} />}
      </CardList>
    </Section>
  );
}
