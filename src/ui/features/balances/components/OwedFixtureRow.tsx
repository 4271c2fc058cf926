import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BalanceRow } from '@domain/contracts';
import { getPaidPence } from '@domain/ledger';
import { formatPence } from '@domain/money';
import { DateTile, ListRow, PaidToggle, Text } from '@ui/shared/components';
import { formatDateTime } from '@ui/shared/format/dates';
import { useCurrentTime } from '@ui/shared/hooks/useCurrentTime';
import { useKickoffTitle } from '@ui/shared/hooks/useKickoffTitle';

import { describeOwedRow } from '../describeBalance';

type OwedFixtureRowProps = { row: BalanceRow; onMarkPaid: () => void; onMarkUnpaid: () => void };

export function OwedFixtureRow({ row, onMarkPaid, onMarkUnpaid }: OwedFixtureRowProps): ReactNode {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const title = useKickoffTitle(row.kickoffAt);
  const isPaid = row.owedPence === 0;
  return (
    <ListRow
      title={title}
      subtitle={describeOwedRow(row, now)}
      leading={
        <DateTile timestamp={row.kickoffAt} isUpcoming={row.fixtureStatus === 'scheduled'} />
      }
      trailing={
        <Text variant="label" color={isPaid ? 'primary' : 'textPrimary'} isTabular>
          {formatPence(isPaid ? getPaidPence(row) : row.owedPence)}
        </Text>
      }
      control={
        <PaidToggle
          label={t('balances.paidFor', { kickoff: formatDateTime(row.kickoffAt) })}
          isPaid={isPaid}
          onPress={isPaid ? onMarkUnpaid : onMarkPaid}
        />
      }
    />
  );
}
