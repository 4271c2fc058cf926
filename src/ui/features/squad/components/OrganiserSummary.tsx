import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useBalances } from '@data/queries/balances';
import { AvatarStack, Column, HeroCard, Icon, Row, Text, Touchable } from '@ui/shared/components';

import { useCurrentSquad } from '../SquadContext';
import { HeroAmount } from './HeroAmount';
import { HeroInset } from './HeroInset';

const AVATAR_COUNT = 3;

export function OrganiserSummary(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const squad = useCurrentSquad();
  const balances = useBalances(squad.id).data;
  const { owedPence } = balances ?? squad;
  const debtors = balances?.players.filter(player => player.owedPence > 0) ?? [];
  const linkLabel = t(owedPence > 0 ? 'squad.seeWhoOwes' : 'squad.everyonePaidUp');
  return (
    <HeroCard sport={squad.sport}>
      <Row canWrap align="flex-end" justify="space-between">
        <HeroAmount
          label={t('balances.stillToCollect')}
          amountPence={owedPence}
          variant="display"
        />
        {balances && (
          <HeroAmount
            label={t('squad.totalCollected')}
            amountPence={balances.collectedPence}
            variant="title"
            align="right"
          />
        )}
      </Row>
      <Touchable
        label={linkLabel}
        onPress={() => navigation.navigate('Balances', { squadId: squad.id })}
      >
        <HeroInset>
          {debtors.length > 0 && (
            <AvatarStack people={debtors.slice(0, AVATAR_COUNT)} background="headerInset" />
          )}
          {owedPence === 0 && <Icon name="check-circle" color="onHeaderAccent" />}
          <Column isFlexible>
            <Text variant="labelSmall" color="onHeader">
              {linkLabel}
            </Text>
          </Column>
          <Icon name="chevron-right" color="onHeaderSecondary" />
        </HeroInset>
      </Touchable>
    </HeroCard>
  );
}
