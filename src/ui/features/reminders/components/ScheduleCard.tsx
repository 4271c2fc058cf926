import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Fixture, ReminderLog } from '@domain/contracts';
import { listScheduleSteps } from '@domain/reminderLog';
import { Column, HeroCard, Text } from '@ui/shared/components';
import { useCurrentTime } from '@ui/shared/hooks/useCurrentTime';
import { colors } from '@ui/shared/theme';

import { describeSchedule } from '../describeReminders';
import { ScheduleTimeline } from './ScheduleTimeline';

type ScheduleCardProps = { fixture: Fixture; log: ReminderLog };

export function ScheduleCard({ fixture, log }: ScheduleCardProps): ReactNode {
  const isCancelled = fixture.status === 'cancelled';
  const { label, title, message } = describeSchedule(log, isCancelled, useCurrentTime());
  const secondaryColor = isCancelled ? 'outline' : 'onHeaderSecondary';
  return (
    <HeroCard sport={fixture.sport} style={isCancelled && styles.cancelled}>
      <Column>
        <Text variant="caption" color={secondaryColor}>
          {label}
        </Text>
        <Text variant="title" role="heading" color="onHeader">
          {title}
        </Text>
        <Text variant="caption" color={secondaryColor}>
          {message}
        </Text>
      </Column>
      {!isCancelled && <ScheduleTimeline steps={listScheduleSteps(log)} />}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  cancelled: { backgroundColor: colors.headerCancelled },
});
