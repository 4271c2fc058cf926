import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { FixtureSummary } from '@domain/contracts';
import { describeAttendance, describeFee } from '@ui/features/fixture/describeFixture';
import { Column, IconTile, PaymentBar, Row, Text, Touchable } from '@ui/shared/components';
import { formatRelativeDateTime } from '@ui/shared/format/dates';
import { useCurrentTime } from '@ui/shared/hooks/useCurrentTime';
import { colors, radii, spacing } from '@ui/shared/theme';

export function NextFixtureInset({ fixture }: { fixture: FixtureSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const counts = fixture.feePence > 0 ? fixture.ledgerSummary : null;
  const kickoff = formatRelativeDateTime(fixture.kickoffAt, useCurrentTime());
  const attendance = describeAttendance(fixture);
  const payments = counts ? t('home.paidCount', { count: counts.paidCount }) : describeFee(fixture);

  return (
    <Touchable
      label={[t('home.nextFixture'), kickoff, fixture.venueName, attendance, payments].join(', ')}
      onPress={() => navigation.navigate('Fixture', { fixtureId: fixture.id })}
      style={styles.inset}
    >
      <Row align="flex-end">
        <Column isFlexible>
          <Text variant="label" color="onHeader">
            {kickoff}
          </Text>
          <Text variant="caption" color="onHeaderSecondary" numberOfLines={1}>
            {fixture.venueName}
          </Text>
        </Column>
        <Column align="flex-end">
          <Text variant="labelSmall" color="onHeader">
            {attendance}
          </Text>
          <Text variant="caption" color="onHeaderSecondary">
            {payments}
          </Text>
        </Column>
      </Row>
      {counts && <PaymentBar counts={counts} background="header" />}
    </Touchable>
  );
}

export function NoFixtureInset({ squadId }: { squadId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      label={`${t('home.noFixture')}, ${t('home.addFixture')}`}
      onPress={() => navigation.navigate('CreateFixture', { squadId })}
      style={styles.inset}
    >
      <Row>
        <Column isFlexible>
          <Text variant="label" color="onHeader">
            {t('home.noFixture')}
          </Text>
          <Text variant="caption" color="onHeaderSecondary">
            {t('home.addFixture')}
          </Text>
        </Column>
        <IconTile icon="plus" tone="accent" size={36} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  inset: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.headerInset,
  },
});
