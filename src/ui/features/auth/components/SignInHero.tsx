import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, type HeaderStyle, Row, ScreenHero, Text } from '@ui/shared/components';
import { spacing } from '@ui/shared/theme';

import { Headline } from './Headline';
import { Logo } from './Logo';

export const SIGN_IN_HEADER_STYLE: HeaderStyle = { color: 'header' };

export function SignInHero(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenHero headerStyle={SIGN_IN_HEADER_STYLE} style={styles.hero}>
      <Row gap="md">
        <Logo />
        <Text variant="title" color="onHeader">
          {t('auth.appName')}
        </Text>
      </Row>
      <Column gap="sm" style={styles.introduction}>
        <Headline text={t('auth.headline')} color="onHeader" />
        <Text color="onHeaderSecondary">{t('auth.introduction')}</Text>
      </Column>
    </ScreenHero>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.xl,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.xl,
  },
  introduction: { marginBottom: spacing.md },
});
