import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlayerBalance } from '@domain/contracts';
import { formatPence } from '@domain/money';
import { Avatar, Column, Row, Text } from '@ui/shared/components';

export function PlayerBalanceHeader({ balance }: { balance: PlayerBalance }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="md">
      <Avatar id={balance.id} name={balance.name} size={52} />
      <Column isFlexible>
        <Text variant="heading" role="heading">
          {balance.name}
        </Text>
        {balance.reference !== null && (
          <Text variant="caption" color="textSecondary">
            {t('balances.reference', { reference: balance.reference })}
          </Text>
        )}
      </Column>
      {balance.owedPence > 0 && (
        <Text variant="title" isTabular>
          {formatPence(balance.owedPence)}
        </Text>
      )}
    </Row>
  );
}
