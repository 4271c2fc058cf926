import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { PlayerBalance } from '@domain/contracts';
import { formatPence } from '@domain/money';
import { Avatar, Column, Row, Text } from '@ui/shared/components';
import { useIsNarrowScreen } from '@ui/shared/hooks/useIsNarrowScreen';

export function PlayerBalanceHeader({ balance }: { balance: PlayerBalance }): ReactNode {
  const { t } = useTranslation();
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <Row gap="md">
      {!isNarrowScreen && <Avatar id={balance.id} name={balance.name} size={52} />}
      <Row isFlexible canWrap gap="xs" justify="space-between">
        <Column style={styles.identity}>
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
    </Row>
  );
}

const styles = StyleSheet.create({
  identity: { maxWidth: '100%' },
});
