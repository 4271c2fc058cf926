import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useUnsyncedActions } from '@data/actions/hooks';
import { useCurrentUser } from '@data/queries/currentUser';
import { usePlatform } from '@platform/context';
import {
  Avatar,
  CardList,
  CentredHeading,
  Column,
  Row,
  Screen,
  ScreenScrollView,
  Section,
  SyncBadge,
  Text,
} from '@ui/shared/components';
import { spacing } from '@ui/shared/theme';

import { DeleteAccountRow } from '../components/DeleteAccountRow';
import { NameCard } from '../components/NameCard';
import { PushPermissionCard } from '../components/PushPermissionCard';
import { SignOutRow } from '../components/SignOutRow';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const { appVersion } = usePlatform();
  const user = useCurrentUser();
  const displayName = user.displayName ?? '';
  const isNameUnsynced = useUnsyncedActions().some(({ action }) => action.type === 'updateProfile');

  return (
    <Screen title={t('profile.title')}>
      <ScreenScrollView>
        <Column gap="md" style={styles.identity}>
          <Row justify="center">
            <Avatar id={user.id} name={displayName} size={88} />
          </Row>
          <CentredHeading title={displayName} message={user.email} />
          {isNameUnsynced && (
            <Row justify="center">
              <SyncBadge />
            </Row>
          )}
        </Column>
        <NameCard displayName={displayName} />
        <Section title={t('profile.push.title')}>
          <PushPermissionCard />
        </Section>
        <Section title={t('profile.account')}>
          <CardList>
            <SignOutRow />
            <DeleteAccountRow />
          </CardList>
        </Section>
        <Text variant="caption" color="textSecondary" align="center">
          {t('profile.version', { version: appVersion })}
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { paddingVertical: spacing.sm },
});
