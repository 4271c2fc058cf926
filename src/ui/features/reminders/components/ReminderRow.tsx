import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Reminder } from '@domain/contracts';
import { Avatar, Badge, ListRow } from '@ui/shared/components';

import { describeOutcomeReason } from '../describeReminders';

const TONES_BY_OUTCOME = {
  sent: 'success',
  sending: 'warning',
  suppressed: 'neutral',
  failed: 'error',
} as const;

export function ReminderRow({ reminder }: { reminder: Reminder }): ReactNode {
  const { t } = useTranslation();
  const outcome = reminder.outcome ?? 'sending';
  const outcomeLabel = t(`reminders.outcome.${outcome}`);
  const reason = describeOutcomeReason(reminder);
  return (
    <View accessible role="group" aria-label={[reminder.name, outcomeLabel, reason].join(', ')}>
      <ListRow
        leading={<Avatar id={reminder.userId ?? reminder.attendeeId} name={reminder.name} />}
        title={reminder.name}
        subtitle={reason}
        trailing={<Badge label={outcomeLabel} tone={TONES_BY_OUTCOME[outcome]} />}
      />
    </View>
  );
}
