import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Balances } from '@domain/contracts';
import { Avatar, CardSegment, Section } from '@ui/shared/components';
import { useRefreshControl } from '@ui/shared/hooks/useRefreshControl';
import { spacing } from '@ui/shared/theme';

import { type BalanceItem, buildBalanceItems } from '../buildBalanceItems';
import { BalanceTotals } from './BalanceTotals';
import { PlayerBalanceRow } from './PlayerBalanceRow';
import { RefundRow } from './RefundRow';

type BalanceListProps = {
  squadId: string;
  balances: Balances;
  onSelectPlayer: (playerId: string) => void;
};

export function BalanceList({ squadId, balances, onSelectPlayer }: BalanceListProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl();

  function renderItem({ item }: ListRenderItemInfo<BalanceItem>): ReactElement {
    if (item.type === 'heading') {
      return (
        <View style={styles.heading}>
          <Section title={t(`balances.${item.key}`)} />
        </View>
      );
    }
    const { balance } = item;
    return (
      <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
        {item.type === 'player' ? (
          <PlayerBalanceRow balance={balance} onPress={() => onSelectPlayer(balance.id)} />
        ) : (
          <RefundRow
            squadId={squadId}
            balance={balance}
            row={item.row}
            title={balance.name}
            leading={<Avatar id={balance.id} name={balance.name} />}
          />
        )}
      </CardSegment>
    );
  }

  return (
    <FlashList
      data={buildBalanceItems(balances.players)}
      renderItem={renderItem}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      ListHeaderComponent={<BalanceTotals balances={balances} />}
      // The list must not follow a settled player down to the last section.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.lg, paddingHorizontal: spacing.gutter },
});
