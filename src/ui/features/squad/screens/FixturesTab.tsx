import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFixtureList } from '@data/queries/fixtures';
import {
  Button,
  CardSegment,
  Column,
  QueryFallback,
  ScreenScrollView,
} from '@ui/shared/components';
import { useRefreshControl } from '@ui/shared/hooks/useRefreshControl';
import { spacing } from '@ui/shared/theme';

import { ClosedFixtureRow } from '../components/ClosedFixtureRow';
import { FixtureListHeader } from '../components/FixtureListHeader';
import { FixturesSkeleton } from '../components/FixturesSkeleton';
import { NoFixtures } from '../components/NoFixtures';
import { useFixtureSchedule } from '../hooks/useFixtureSchedule';
import { useCurrentSquad } from '../SquadContext';

export function FixturesTab(): ReactNode {
  const { t } = useTranslation();
  const squad = useCurrentSquad();
  const refreshControl = useRefreshControl();
  const fixturesQuery = useFixtureList(squad.id);
  const { data: fixtures, hasNextPage, isFetchingNextPage, isPaused } = fixturesQuery;
  const schedule = useFixtureSchedule(squad.id, fixtures ?? []);

  function loadOlderFixtures(): void {
    if (hasNextPage && !isFetchingNextPage) {
      fixturesQuery.fetchNextPage();
    }
  }

  if (fixtures === undefined) {
    return (
      <ScreenScrollView>
        <QueryFallback queries={[fixturesQuery]}>
          <FixturesSkeleton />
        </QueryFallback>
      </ScreenScrollView>
    );
  }
  if (!schedule.hasFixtures) {
    return <NoFixtures />;
  }
  return (
    <FlashList
      data={schedule.pastFixtures}
      keyExtractor={fixture => fixture.id}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === schedule.pastFixtures.length - 1}>
          <ClosedFixtureRow fixture={item} />
        </CardSegment>
      )}
      ListHeaderComponent={<FixtureListHeader schedule={schedule} />}
      ListFooterComponent={
        <Column style={styles.footer}>
          {hasNextPage && (
            <Button
              label={t('squad.showOlder')}
              variant="secondary"
              size="small"
              isBusy={isFetchingNextPage}
              isDisabled={isPaused}
              onPress={loadOlderFixtures}
            />
          )}
        </Column>
      }
      onEndReached={loadOlderFixtures}
      refreshControl={refreshControl}
    />
  );
}

const styles = StyleSheet.create({
  footer: { paddingVertical: spacing.md, paddingHorizontal: spacing.gutter },
});
