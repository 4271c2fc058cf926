import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { canRemindNow } from '@domain/guard';
import { Button, ScreenFooter, Text, Touchable } from '@ui/shared/components';
import { useCurrentTime } from '@ui/shared/hooks/useCurrentTime';
import { fontFamilies, heights, spacing } from '@ui/shared/theme';

import { describeNextReminder, describeRemindAll } from '../describeReminder';
import { useSendReminder } from '../hooks/useSendReminder';
import type { LedgerProps } from '../types';

export function RemindAllFooter({ fixture, ledger }: LedgerProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { attendees } = ledger;
  const now = useCurrentTime(attendees.map(attendee => attendee.reminderAvailableAt));
  const { isSending, sendReminder } = useSendReminder(fixture);
  const nextReminderText = describeNextReminder(ledger.nextReminderAt, now);

  return (
    <ScreenFooter>
      <Button
        label={isSending ? t('ledger.remind.sending') : describeRemindAll(attendees, now)}
        icon="bell-ring-outline"
        isBusy={isSending}
        isDisabled={!isSending && !attendees.some(attendee => canRemindNow(attendee, now))}
        onPress={sendReminder}
      />
      <Touchable
        label={`${t('ledger.remindAll.log')}, ${nextReminderText}`}
        onPress={() => navigation.navigate('ReminderLog', { fixtureId: fixture.id })}
        style={styles.logButton}
      >
        <Text variant="caption" color="textSecondary" align="center">
          {nextReminderText}
        </Text>
        <Text variant="caption" color="primary" style={styles.logLabel}>
          {t('ledger.remindAll.log')}
        </Text>
      </Touchable>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  logButton: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
    minHeight: heights.touchTarget,
    marginBottom: -spacing.sm,
    paddingVertical: spacing.sm,
  },
  logLabel: { fontFamily: fontFamilies.extraBold },
});
