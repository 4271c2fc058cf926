import { useNavigation } from '@react-navigation/native';
import { startOfDay } from 'date-fns/startOfDay';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useMarkNotificationsRead } from '@data/queries/notifications';
import type { PaginatedQueryState } from '@data/queries/types';
import type { Notification } from '@domain/contracts';
import { CardSectionList, SectionTitle } from '@ui/shared/components';
import { useCurrentTime } from '@ui/shared/hooks/useCurrentTime';
import { colors } from '@ui/shared/theme';

import { NotificationRow } from './NotificationRow';

type NotificationListProps = { query: PaginatedQueryState<Notification[]> };

export function NotificationList({ query }: NotificationListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useCurrentTime();
  const { mutate: markRead } = useMarkNotificationsRead();
  const { data: notifications = [], hasNextPage, isFetchingNextPage } = query;
  const todayStart = startOfDay(now).getTime();

  function openNotification({ id, isRead, fixtureId }: Notification): void {
    if (!isRead) {
      markRead([id]);
    }
    navigation.navigate('Fixture', { fixtureId });
  }

  function loadNextPage(): void {
    if (hasNextPage && !isFetchingNextPage) {
      query.fetchNextPage();
    }
  }

  return (
    <CardSectionList
      sections={[
        {
          header: <SectionTitle title={t('dates.today')} />,
          items: notifications.filter(({ createdAt }) => createdAt >= todayStart),
        },
        {
          header: <SectionTitle title={t('notifications.earlier')} />,
          items: notifications.filter(({ createdAt }) => createdAt < todayStart),
        },
      ]}
      renderItem={notification => (
        <NotificationRow
          notification={notification}
          now={now}
          onPress={() => openNotification(notification)}
        />
      )}
      onEndReached={loadNextPage}
      ListFooterComponent={
        <View>
          {isFetchingNextPage && (
            <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
          )}
        </View>
      }
    />
  );
}
