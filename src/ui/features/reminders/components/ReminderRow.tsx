import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Reminder } from '@domain/contracts';
import { Avatar, Badge, Column, Row, Text } from '@ui/shared/components';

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
    <Row
      accessible
      role="group"
      aria-label={[reminder.name, outcomeLabel, reason].join(', ')}
      gap="md"
      style={styles.row}
    >
      <Avatar id={reminder.userId ?? reminder.attendeeId} name={reminder.name} />
      <Column isFlexible>
        <Row>
          <Text variant="label" numberOfLines={2} style={styles.name}>
            {reminder.name}
          </Text>
          <Badge label={outcomeLabel} tone={TONES_BY_OUTCOME[outcome]} />
        </Row>
        <Text variant="caption" color="textSecondary">
          {reason}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10, paddingHorizontal: 14 },
  name: { flex: 1, minWidth: 0 },
});
