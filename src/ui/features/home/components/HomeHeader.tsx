import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCurrentUser } from '@data/queries/currentUser';
import { Avatar, Row, Text, Touchable } from '@ui/shared/components';
import { heights, spacing } from '@ui/shared/theme';

import { NotificationsButton } from './NotificationsButton';

export function HomeHeader(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  return (
    <Row style={styles.header}>
      <Text variant="title" role="heading" style={styles.title}>
        {t('home.title')}
      </Text>
      <NotificationsButton />
      <Touchable label={t('home.profile')} onPress={() => navigation.navigate('Profile')}>
        <Avatar id={user.id} name={user.displayName ?? ''} size={heights.touchTarget} />
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: spacing.sm, paddingHorizontal: spacing.gutter },
  title: { flexGrow: 1 },
});
