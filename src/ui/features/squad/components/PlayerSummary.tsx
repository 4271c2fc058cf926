import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HeroCard, Icon, Text } from '@ui/shared/components';

import { describeOwnBalance } from '../describeOwnBalance';
import { useCurrentSquad } from '../SquadContext';
import { HeroAmount } from './HeroAmount';
import { HeroInset } from './HeroInset';

export function PlayerSummary(): ReactNode {
  const { t } = useTranslation();
  const squad = useCurrentSquad();
  const { icon, message } = describeOwnBalance(squad);
  return (
    <HeroCard sport={squad.sport}>
      <HeroAmount
        label={t('squad.ownBalance.label')}
        amountPence={squad.owedPence}
        variant="display"
      />
      <HeroInset>
        <Icon name={icon} color={squad.owedPence > 0 ? 'onHeaderWarning' : 'onHeaderAccent'} />
        <Text variant="caption" color="onHeader">
          {message}
        </Text>
      </HeroInset>
    </HeroCard>
  );
}
