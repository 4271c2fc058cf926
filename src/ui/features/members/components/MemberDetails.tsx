import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member, PlayerBalance } from '@domain/contracts';
import {
  ActionRow,
  AmountSummary,
  Avatar,
  Card,
  CardList,
  Column,
  Row,
  Text,
} from '@ui/shared/components';

type MemberDetailsProps = {
  member: Member;
  balance: PlayerBalance;
  onOpenBalance: () => void;
  onRemove: () => void;
};

export function MemberDetails({
  member,
  balance,
  onOpenBalance,
  onRemove,
}: MemberDetailsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Row gap="md">
        <Avatar id={member.userId} name={member.name} size={52} />
        <Column isFlexible>
          <Text variant="heading" role="heading">
            {member.name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('members.joined', { date: format(member.joinedAt, 'd MMM yyyy') })}
          </Text>
        </Column>
      </Row>
      <Card>
        <AmountSummary
          amounts={[
            { label: t('members.balance.paid'), amountPence: balance.paidPence },
            { label: t('members.balance.owes'), amountPence: balance.owedPence },
            { label: t('members.balance.refundDue'), amountPence: balance.refundDuePence },
          ]}
        />
        {balance.reference !== null && (
          <Text variant="caption" color="textSecondary">
            {t('members.balance.reference', { reference: balance.reference })}
          </Text>
        )}
      </Card>
      <CardList>
        {balance.rows.length > 0 && (
          <ActionRow
            icon="cash-multiple"
            label={t('members.balance.open')}
            trailingIcon="chevron-right"
            onPress={onOpenBalance}
          />
        )}
        <ActionRow
          icon="account-remove-outline"
          label={t('members.remove.action')}
          variant="destructive"
          onPress={onRemove}
        />
      </CardList>
    </>
  );
}
