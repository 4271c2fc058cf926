import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useUnsyncedActions } from '@data/actions/hooks';
import { Column, Icon, IconTile, Text, Touchable } from '@ui/shared/components';
import { useCurrentTime } from '@ui/shared/hooks/useCurrentTime';
import { colors, radii, spacing } from '@ui/shared/theme';

import { describeReminderStatus } from '../../describeReminder';
import { useSendReminder } from '../../hooks/useSendReminder';
import { hasQueuedReminder } from '../../queuedActions';
import type { AttendeeProps } from '../../types';
import { GuardRing } from './GuardRing';

export function RemindNowButton({ fixture, attendee }: AttendeeProps): ReactNode {
  const { t } = useTranslation();
  const now = useCurrentTime([attendee.reminderAvailableAt]);
  const { isSending, sendReminder } = useSendReminder(fixture, attendee);
  const isQueued = hasQueuedReminder(attendee, useUnsyncedActions());
  const remainingMs = (attendee.reminderAvailableAt ?? now) - now;
  // A pending reminder starts the guard optimistically, before its outcome is known.
  const isGuarded = remainingMs > 0 && !isSending;
  const statusText = isQueued ? t('common.waitingToSync') : describeReminderStatus(attendee, now);
  const caption = isSending ? t('ledger.remind.sending') : statusText;

  return (
    <Touchable
      label={`${t('ledger.remind.now')}, ${caption}`}
      disabled={isGuarded || isSending}
      aria-busy={isSending}
      onPress={sendReminder}
      style={[styles.button, isGuarded && styles.guarded]}
    >
      {isGuarded ? <GuardRing remainingMs={remainingMs} /> : <IconTile icon="bell-ring-outline" />}
      <Column isFlexible>
        <Text variant="label" color={isGuarded ? 'textSecondary' : 'textPrimary'}>
          {t('ledger.remind.now')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      </Column>
      {isGuarded && <Icon name="lock-clock" color="textSecondary" />}
      {isSending && <ActivityIndicator aria-hidden color={colors.primary} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.outline,
  },
  guarded: { borderColor: colors.surfaceVariant, backgroundColor: colors.surfaceVariant },
});
