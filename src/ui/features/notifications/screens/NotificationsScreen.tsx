import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useMarkNotificationsRead,
  useNotifications,
  useUnreadCount,
} from '@data/queries/notifications';
import type { ScreenProps } from '@ui/app/navigation/types';
import {
  Button,
  EmptyState,
  ListSkeleton,
  QueryFallback,
  Screen,
  ScreenScrollView,
  Skeleton,
  useShowToast,
} from '@ui/shared/components';
import { describeError } from '@ui/shared/format/errors';

import { NotificationList } from '../components/NotificationList';

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const notificationsQuery = useNotifications();
  const hasUnread = useUnreadCount() > 0;
  const { mutate: markRead } = useMarkNotificationsRead();

  function markAllRead(): void {
    markRead(null, {
      onError: error => showToast({ message: describeError(error), isError: true }),
    });
  }

  if (notificationsQuery.data?.length) {
    const label = t('notifications.markAllRead');
    return (
      <Screen
        title={t('notifications.title')}
        action={hasUnread ? { icon: 'check-all', label, onPress: markAllRead } : undefined}
      >
        <NotificationList query={notificationsQuery} />
      </Screen>
    );
  }
  return (
    <Screen title={t('notifications.title')}>
      <ScreenScrollView>
        {notificationsQuery.data ? (
          <EmptyState
            icon="bell"
            title={t('notifications.emptyTitle')}
            message={t('notifications.emptyMessage')}
          >
            <Button
              label={t('notifications.backToSquads')}
              variant="secondary"
              onPress={() => navigation.popTo('Home')}
            />
          </EmptyState>
        ) : (
          <QueryFallback queries={[notificationsQuery]}>
            <Skeleton width={80} height={28} />
            <ListSkeleton rowCount={6} />
          </QueryFallback>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
