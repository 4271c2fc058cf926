import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnsyncedActions } from '@data/actions/hooks';
import { countClaims } from '@domain/balances';
import type { PlayerBalance } from '@domain/contracts';
import { formatPence } from '@domain/money';
import { Avatar, Column, Icon, ListRow, Text } from '@ui/shared/components';
import { useCurrentTime } from '@ui/shared/hooks/useCurrentTime';
import { useIsNarrowScreen } from '@ui/shared/hooks/useIsNarrowScreen';

import { describeBalance } from '../describeBalance';

type PlayerBalanceRowProps = { balance: PlayerBalance; onPress: () => void };

export function PlayerBalanceRow({ balance, onPress }: PlayerBalanceRowProps): ReactNode {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const isNarrowScreen = useIsNarrowScreen();
  const isUnsynced = useUnsyncedActions().some(
    ({ action }) =>
      'attendeeId' in action && balance.rows.some(({ id }) => id === action.attendeeId),
  );
  const rowProps = {
    title: balance.name,
    subtitle: isUnsynced ? t('common.waitingToSync') : describeBalance(balance, now),
    leading: <Avatar id={balance.id} name={balance.name} />,
    hasChevron: !isNarrowScreen,
    onPress,
  };

  if (balance.owedPence === 0) {
    return (
      <ListRow
        {...rowProps}
        trailing={<Icon name="check-circle" color="successFill" />}
        accessibilityDetail={t('balances.paidUp')}
      />
    );
  }

  const amount = formatPence(balance.owedPence);
  const claimCount = countClaims(balance);
  const claims = claimCount > 0 && t('balances.claims', { count: claimCount });
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Column align="flex-end">
          <Text variant="label" isTabular>
            {amount}
          </Text>
          {claims && (
            <Text variant="caption" color="warningText">
              {claims}
            </Text>
          )}
        </Column>
      }
      accessibilityDetail={[t('balances.owes', { amount }), claims].filter(Boolean).join(', ')}
    />
  );
}
