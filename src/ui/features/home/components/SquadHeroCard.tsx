import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Squad } from '@domain/contracts';
import { formatPence } from '@domain/money';
import {
  Badge,
  Column,
  HeroCard,
  Icon,
  IconTile,
  Row,
  Text,
  Touchable,
} from '@ui/shared/components';
import { getSportStyle } from '@ui/shared/theme/sports';

import { NextFixtureInset, NoFixtureInset } from './FixtureInset';
import { SquadSyncBadge } from './SquadSyncBadge';

function SquadTitle({ squad }: { squad: Squad }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const subtitle = t('home.sportAndMembers', { sport: squad.sport, count: squad.memberCount });
  return (
    <Touchable
      label={`${squad.name}, ${subtitle}`}
      onPress={() => navigation.navigate('Squad', { squadId: squad.id, screen: 'Fixtures' })}
    >
      <Row gap="md">
        <IconTile icon={getSportStyle(squad.sport).icon} tone="onHeader" />
        <Column isFlexible>
          <Text variant="heading" color="onHeader" numberOfLines={2}>
            {squad.name}
          </Text>
          <Text variant="caption" color="onHeaderSecondary" numberOfLines={2}>
            {subtitle}
          </Text>
        </Column>
        <Icon name="chevron-right" color="onHeaderSecondary" />
      </Row>
    </Touchable>
  );
}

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

export function SquadHeroCard({ squad }: { squad: Squad }): ReactNode {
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
