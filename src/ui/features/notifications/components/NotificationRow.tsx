import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Notification, NotificationKind } from '@domain/contracts';
import { Column, type IconName, IconTile, Row, Text, Touchable } from '@ui/shared/components';
import { colors, radii, spacing, type Tone, typography } from '@ui/shared/theme';

import { formatNotificationTime } from '../formatNotificationTime';

const ICONS_BY_KIND: Record<NotificationKind, { icon: IconName; tone: Tone }> = {
  invitation: { icon: 'calendar-plus', tone: 'primary' },
  payment_reminder: { icon: 'cash-clock', tone: 'warning' },
  availability_reminder: { icon: 'calendar-question', tone: 'primary' },
  fixture_changed: { icon: 'calendar-edit', tone: 'primary' },
  fixture_cancelled: { icon: 'calendar-remove', tone: 'error' },
  payment_claimed: { icon: 'cash-check', tone: 'warning' },
  payment_confirmed: { icon: 'check-decagram-outline', tone: 'primary' },
  payment_not_received: { icon: 'cash-remove', tone: 'error' },
  place_available: { icon: 'account-plus-outline', tone: 'primary' },
  payment_details_changed: { icon: 'bank-outline', tone: 'neutral' },
};

type NotificationRowProps = { notification: Notification; now: number; onPress: () => void };

export function NotificationRow({ notification, now, onPress }: NotificationRowProps): ReactNode {
  const { t } = useTranslation();
  const { kind, title, body, createdAt, isRead } = notification;
  const time = formatNotificationTime(createdAt, now);
  const label = [!isRead && t('notifications.unread'), title, body, time]
    .filter(Boolean)
    .join(', ');

  return (
    <Touchable label={label} onPress={onPress}>
      <Row gap="md" align="flex-start" style={styles.row}>
        <IconTile {...ICONS_BY_KIND[kind]} />
        <Column isFlexible>
          <Row align="flex-start">
            <Text variant="label" style={styles.title}>
              {title}
            </Text>
            <Row style={styles.status}>
              <Text variant="caption" color="textSecondary">
                {time}
              </Text>
              {!isRead && <View style={styles.unreadDot} />}
            </Row>
          </Row>
          <Text variant="caption" color="textSecondary">
            {body}
          </Text>
        </Column>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md, paddingHorizontal: 14 },
  title: { flex: 1 },
  status: { minHeight: typography.label.lineHeight },
  unreadDot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.primary },
});
