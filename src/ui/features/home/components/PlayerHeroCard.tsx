import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList, Column, HeroCard, Row, Text } from '@ui/shared/components';

import { NextFixtureInset } from './FixtureInset';
import type { SquadCardProps } from './SquadCard';
import { SquadSyncBadge } from './SquadSyncBadge';
import { SquadTitle } from './SquadTitle';

/** Replaces `SquadCard` for the first squad of a user who organises none. */
export function PlayerHeroCard({ squad, balance, children }: SquadCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <HeroCard sport={squad.sport}>
        <SquadTitle squad={squad} />
        <Row canWrap align="flex-end" justify="space-between">
          <Column isFlexible>
            <Text variant="title" color="onHeader" isTabular>
              {balance.label}
            </Text>
            <Text variant="caption" color="onHeaderSecondary">
              {squad.nextFixture
                ? t('join.organisedBy', { name: squad.organiserName })
                : t('home.noFixture')}
            </Text>
          </Column>
          <SquadSyncBadge squadId={squad.id} />
        </Row>
        {squad.nextFixture && <NextFixtureInset fixture={squad.nextFixture} />}
      </HeroCard>
      <CardList>{children}</CardList>
    </>
  );
}
