import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useUnreadCount } from '@data/queries/notifications';
import { Icon, Text, Touchable } from '@ui/shared/components';
import { colors, heights, radii, spacing } from '@ui/shared/theme';

const MAX_DISPLAYED_COUNT = 9;

export function NotificationsButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useUnreadCount();
  const hasUnread = unreadCount > 0;
  return (
    <Touchable
      label={
        hasUnread ? t('home.notificationsUnread', { count: unreadCount }) : t('home.notifications')
      }
      onPress={() => navigation.navigate('Notifications')}
      style={styles.button}
    >
      <Icon name="bell-outline" size={24} />
      {hasUnread && (
        <View style={styles.badge}>
          <Text variant="badge" color="onPrimary" allowFontScaling={false}>
            {unreadCount > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : unreadCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: heights.touchTarget,
    height: heights.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.pill,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  badge: {
    position: 'absolute',
    top: -5,
    right: -5,
    minWidth: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderWidth: 2,
    borderRadius: radii.pill,
    borderColor: colors.background,
    backgroundColor: colors.errorText,
  },
});
