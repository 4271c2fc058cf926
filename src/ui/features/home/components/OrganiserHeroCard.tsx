import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Squad } from '@domain/contracts';
import { formatPence } from '@domain/money';
import { Badge, Column, HeroCard, Row, Text, Touchable } from '@ui/shared/components';

import { NextFixtureInset, NoFixtureInset } from './FixtureInset';
import { SquadSyncBadge } from './SquadSyncBadge';
import { SquadTitle } from './SquadTitle';

function AmountOwed({ squad }: { squad: Squad }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const amount = formatPence(squad.owedPence);
  const debtorsText = t('home.debtors', { count: squad.debtorCount });
  const claimsText = squad.claimCount > 0 && t('home.claims', { count: squad.claimCount });
  return (
    <Touchable
      label={[`${amount} ${debtorsText}`, claimsText].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Balances', { squadId: squad.id })}
    >
      <Row canWrap align="flex-end" justify="space-between">
        <Column>
          <Text variant="display" color="onHeader" isTabular>
            {amount}
          </Text>
          <Text variant="caption" color="onHeaderSecondary">
            {debtorsText}
          </Text>
        </Column>
        {claimsText && <Badge label={claimsText} tone="warning" />}
        <SquadSyncBadge squadId={squad.id} />
      </Row>
    </Touchable>
  );
}

export function OrganiserHeroCard({ squad }: { squad: Squad }): ReactNode {
  return (
    <HeroCard sport={squad.sport}>
      <SquadTitle squad={squad} />
      <AmountOwed squad={squad} />
      {squad.nextFixture ? (
        <NextFixtureInset fixture={squad.nextFixture} />
      ) : (
        <NoFixtureInset squadId={squad.id} />
      )}
    </HeroCard>
  );
}
