import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Row, Text } from '@ui/shared/components';
import { spacing } from '@ui/shared/theme';

import { Headline } from './Headline';
import { Logo } from './Logo';

export function SignInHero(): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="xl" justify="space-between" style={styles.hero}>
      <Row gap="md">
        <Logo />
        <Text variant="title" color="onHeader">
          {t('auth.appName')}
        </Text>
      </Row>
      <Column gap="sm">
        <Headline text={t('auth.headline')} color="onHeader" />
        <Text color="onHeaderSecondary">{t('auth.introduction')}</Text>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, padding: spacing.xl },
});
