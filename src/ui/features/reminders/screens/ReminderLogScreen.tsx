import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFixture } from '@data/queries/fixtures';
import { useReminderLog } from '@data/queries/reminderLog';
import type { ScreenProps } from '@ui/app/navigation/types';
import {
  ListSkeleton,
  QueryFallback,
  Screen,
  ScreenScrollView,
  Skeleton,
} from '@ui/shared/components';

import { ReminderList } from '../components/ReminderList';

export function ReminderLogScreen({ route }: ScreenProps<'ReminderLog'>): ReactNode {
  const { t } = useTranslation();
  const fixtureQuery = useFixture(route.params.fixtureId);
  const logQuery = useReminderLog(route.params.fixtureId);
  return (
    <Screen title={t('reminders.title')}>
      {fixtureQuery.data && logQuery.data ? (
        <ReminderList fixture={fixtureQuery.data} log={logQuery.data} />
      ) : (
        <ScreenScrollView>
          <QueryFallback queries={[fixtureQuery, logQuery]}>
            <Skeleton height={152} />
            <Skeleton width={120} height={22} />
            <ListSkeleton rowCount={4} />
          </QueryFallback>
        </ScreenScrollView>
      )}
    </Screen>
  );
}
