import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '@data/queries/currentUser';
import type { Member, PlayerBalance } from '@domain/contracts';
import { BalanceBadge } from '@ui/features/balances/components/BalanceBadge';
import { describeBalanceStatus } from '@ui/features/balances/describeBalance';
import { Avatar, ListRow } from '@ui/shared/components';
import { useIsNarrowScreen } from '@ui/shared/hooks/useIsNarrowScreen';

type MemberRowProps = { member: Member; balance?: PlayerBalance; onPress?: () => void };

export function MemberRow({
  member: { userId, name, role },
  balance,
  onPress,
}: MemberRowProps): ReactNode {
  const { t } = useTranslation();
  const isNarrowScreen = useIsNarrowScreen();
  const isCurrentUser = useCurrentUser().id === userId;
  return (
    <ListRow
      title={isCurrentUser ? t('members.ownName', { name }) : name}
      subtitle={t(`members.roles.${role}`)}
      leading={<Avatar id={userId} name={name} />}
      trailing={balance && <BalanceBadge balance={balance} />}
      accessibilityDetail={balance && describeBalanceStatus(balance).label}
      hasChevron={onPress !== undefined && !isNarrowScreen}
      onPress={onPress}
    />
  );
}
