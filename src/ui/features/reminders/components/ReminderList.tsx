import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Fixture, ReminderLog } from '@domain/contracts';
import { groupReminders, type ReminderGroup } from '@domain/reminderLog';
import { Button, CardSectionList, EmptyState, Notice, Row, Text } from '@ui/shared/components';
import { formatRelativeDateTime } from '@ui/shared/format/dates';
import { useCurrentTime } from '@ui/shared/hooks/useCurrentTime';

import { describeTrigger } from '../describeReminders';
import { ReminderRow } from './ReminderRow';
import { ScheduleCard } from './ScheduleCard';

type ReminderListProps = { fixture: Fixture; log: ReminderLog };

function GroupHeader({ group }: { group: ReminderGroup }): ReactNode {
  const now = useCurrentTime();
  return (
    <Row justify="space-between">
      <Text variant="label" role="heading">
        {formatRelativeDateTime(group.createdAt, now)}
      </Text>
      <Text variant="caption" color="textSecondary" align="right">
        {describeTrigger(group.offsetHours)}
      </Text>
    </Row>
  );
}

function ListFooter({ fixture, log }: ReminderListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (log.reminders.length > 0) {
    return <Notice icon="shield-check-outline" message={t('reminders.guardNote')} />;
  }
  const hasEnded = log.nextReminderAt === null;
  return (
    <EmptyState
      icon={hasEnded ? 'bell-off' : 'bell'}
      title={t(hasEnded ? 'reminders.endedEmptyTitle' : 'reminders.emptyTitle')}
      message={t(hasEnded ? 'reminders.endedEmptyMessage' : 'reminders.emptyMessage')}
    >
      <Button
        label={t('reminders.openFixture')}
        variant="secondary"
        onPress={() =>
          navigation.dispatch(StackActions.popTo('Fixture', { fixtureId: fixture.id }))
        }
      />
    </EmptyState>
  );
}

export function ReminderList({ fixture, log }: ReminderListProps): ReactNode {
  const sections = groupReminders(log.reminders).map(group => ({
    header: <GroupHeader group={group} />,
    items: group.reminders,
  }));
  return (
    <CardSectionList
      sections={sections}
      renderItem={reminder => <ReminderRow reminder={reminder} />}
      ListHeaderComponent={<ScheduleCard fixture={fixture} log={log} />}
      ListFooterComponent={<ListFooter fixture={fixture} log={log} />}
    />
  );
}
