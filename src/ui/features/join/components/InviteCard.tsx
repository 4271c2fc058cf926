import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { InvitePreview } from '@domain/contracts';
import { Badge, Column, HeroCard, IconTile, Row, Text } from '@ui/shared/components';
import { spacing } from '@ui/shared/theme';
import { getSportStyle } from '@ui/shared/theme/sports';

export function InviteCard({ preview }: { preview: InvitePreview }): ReactNode {
  const { t } = useTranslation();
  const { squadName, sport, organiserName, memberCount } = preview;
  return (
    <HeroCard sport={sport} aria-live="polite" style={styles.card}>
      <Row justify="center">
        <IconTile icon={getSportStyle(sport).icon} tone="accent" size={72} />
      </Row>
      <Column>
        <Text variant="title" role="heading" color="onHeader" align="center">
          {squadName}
        </Text>
        <Text color="onHeaderSecondary" align="center">
          {t('join.organisedBy', { name: organiserName })}
        </Text>
      </Column>
      <Row justify="center" canWrap>
        <Badge label={sport} tone="onHeader" size="large" />
        <Badge label={t('join.memberCount', { count: memberCount })} tone="onHeader" size="large" />
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xxl },
});
