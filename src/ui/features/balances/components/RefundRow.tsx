import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BalanceRow, PlayerBalance } from '@domain/contracts';
import { formatPence } from '@domain/money';
import { Button, ListRow, Text } from '@ui/shared/components';
import { formatDate } from '@ui/shared/format/dates';
import { spacing } from '@ui/shared/theme';

import { describeRefundReason } from '../describeBalance';
import { useBalancePayments } from '../hooks/useBalancePayments';

type RefundRowProps = {
  squadId: string;
  balance: PlayerBalance;
  row: BalanceRow;
  title: string;
  leading: ReactNode;
};

export function RefundRow({ squadId, balance, row, title, leading }: RefundRowProps): ReactNode {
  const { t } = useTranslation();
  const { markRefunded } = useBalancePayments(squadId, balance);
  const date = formatDate(row.kickoffAt);
  return (
    <View>
      <ListRow
        title={title}
        subtitle={`${date} · ${describeRefundReason(row)}`}
        leading={leading}
        trailing={
          <Text variant="label" isTabular>
            {formatPence(row.refundDuePence)}
          </Text>
        }
      />
      <View style={styles.action}>
        <Button
          label={t('balances.markRefunded')}
          accessibilityLabel={t('balances.markRefundedLabel', { name: balance.name, date })}
          icon="check"
          variant="tonal"
          size="small"
          onPress={() => markRefunded(row)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  action: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
