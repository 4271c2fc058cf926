import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { omitOwnAttendee } from '@domain/ledgerFilters';
import { groupByRefundStatus, type RefundGroup } from '@domain/refunds';
import { MessageCard } from '@ui/shared/components';

import { describeRefundGroup } from '../../describeAttendee';
import type { LedgerContentProps } from '../../types';
import { LedgerList } from '../LedgerList';
import { RefundRow } from './RefundRow';
import { REFUND_STATUS_ICONS } from './refundStatusIcons';

const EMPTY_GROUP: RefundGroup = { status: 'settled', attendees: [], amountPence: 0 };

export function CancelledLedger(props: LedgerContentProps): ReactNode {
  const { t } = useTranslation();
  const groups = groupByRefundStatus(omitOwnAttendee(props.ledger.attendees, props.fixture));
  const [firstGroup = EMPTY_GROUP] = groups;

  return (
    <LedgerList
      {...props}
      groups={groups.map(group => group.attendees)}
      RowComponent={RefundRow}
      header={
        <MessageCard
          {...REFUND_STATUS_ICONS[firstGroup.status]}
          title={t(`ledger.cancelled.titles.${firstGroup.status}`)}
          message={`${describeRefundGroup(firstGroup)} ${t('ledger.cancelled.remindersStopped')}`}
        />
      }
    />
  );
}
