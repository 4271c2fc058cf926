import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatPence } from '@domain/money';
import type { PaymentOperation } from '@domain/paymentOperations';
import { getRefundStatus, type RefundStatus } from '@domain/refunds';
import { Button, CardSegment, ListRow, Row, Text } from '@ui/shared/components';
import { useCurrentTime } from '@ui/shared/hooks/useCurrentTime';
import { spacing } from '@ui/shared/theme';

import { describeOperation, describeRefundRow } from '../../describeAttendee';
import { usePaymentOperation } from '../../hooks/usePaymentOperation';
import type { RowProps } from '../../types';
import { AttendeeAvatar } from '../AttendeeAvatar';

const STATUS_OPERATIONS: Record<RefundStatus, PaymentOperation[]> = {
  refundDue: ['markRefunded'],
  claimed: ['markPaid', 'rejectClaim'],
  settled: [],
};

/** A row of a cancelled fixture. The first row of each card also renders the section's heading. */
export function RefundRow({
  fixture,
  attendee,
  isUnsynced,
  isFirst,
  isLast,
  onSelect,
}: RowProps): ReactNode {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const applyOperation = usePaymentOperation(fixture);
  const { name, paymentAmountPence } = attendee;
  const status = getRefundStatus(attendee);
  const operations = STATUS_OPERATIONS[status];
  const amount = paymentAmountPence ? formatPence(paymentAmountPence) : undefined;

  return (
    <>
      {isFirst && (
        <Text variant="heading" role="heading" style={styles.heading}>
          {t(`ledger.cancelled.sections.${status}`)}
        </Text>
      )}
      <CardSegment isFirst={isFirst} isLast={isLast}>
        <ListRow
          title={name}
          subtitle={
            isUnsynced ? t('common.waitingToSync') : describeRefundRow(fixture, attendee, now)
          }
          leading={<AttendeeAvatar attendee={attendee} />}
          trailing={
            <Text variant="label" isTabular>
              {amount}
            </Text>
          }
          accessibilityDetail={amount}
          onPress={() => onSelect(attendee.id)}
        />
        {operations.length > 0 && (
          <Row canWrap style={styles.buttons}>
            {operations.map((operation, index) => (
              <Button
                key={operation}
                label={describeOperation(operation, attendee)}
                accessibilityLabel={`${describeOperation(operation, attendee)}, ${name}`}
                icon={index === 0 ? 'check' : undefined}
                variant={index === 0 ? 'tonal' : 'secondary'}
                size="small"
                isFlexible
                onPress={() => applyOperation(attendee, operation)}
              />
            ))}
          </Row>
        )}
      </CardSegment>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.lg, paddingBottom: spacing.md, paddingHorizontal: spacing.gutter },
  buttons: { paddingBottom: 14, paddingHorizontal: 14 },
});
