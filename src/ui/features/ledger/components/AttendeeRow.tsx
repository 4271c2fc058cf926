import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getToggleOperation } from '@domain/paymentOperations';
import { CardSegment, ListRow, PaidToggle } from '@ui/shared/components';
import { useCurrentTime } from '@ui/shared/hooks/useCurrentTime';

import { describeActivity, describeAvailability, joinDetails } from '../describeAttendee';
import { usePaymentOperation } from '../hooks/usePaymentOperation';
import type { RowProps } from '../types';
import { AttendeeAvatar } from './AttendeeAvatar';
import { AttendeeBadge, getBadgeLabel } from './AttendeeBadge';

export function AttendeeRow({
  fixture,
  attendee,
  isOwn,
  isUnsynced,
  isFirst,
  isLast,
  onSelect,
}: RowProps): ReactNode {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const applyOperation = usePaymentOperation(fixture);
  const toggleOperation = getToggleOperation(fixture, attendee);
  const { name } = attendee;

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <ListRow
        title={isOwn ? t('ledger.row.ownName', { name }) : name}
        subtitle={joinDetails([
          describeAvailability(fixture, attendee),
          // A second badge would change the row's height, and move the rows below it.
          isUnsynced ? t('common.waitingToSync') : describeActivity(attendee, now),
        ])}
        leading={<AttendeeAvatar attendee={attendee} />}
        trailing={<AttendeeBadge attendee={attendee} />}
        accessibilityDetail={getBadgeLabel(attendee)}
        hasChevron={toggleOperation === null}
        control={
          toggleOperation && (
            <PaidToggle
              label={t('ledger.row.toggle', { name })}
              isPaid={toggleOperation === 'markUnpaid'}
              onPress={() => applyOperation(attendee, toggleOperation)}
            />
          )
        }
        onPress={() => onSelect(attendee.id)}
      />
    </CardSegment>
  );
}
