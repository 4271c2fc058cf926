import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listSecondaryOperations, type PaymentOperation } from '@domain/paymentOperations';
import { ActionRow, CardList, type IconName } from '@ui/shared/components';

import { describeOperation } from '../../describeAttendee';
import { useAvailabilityChanges } from '../../hooks/useAvailabilityChanges';
import type { AttendeeProps } from '../../types';

const OPERATION_ICONS: Record<PaymentOperation, IconName> = {
  markPaid: 'check',
  markUnpaid: 'undo-variant',
  rejectClaim: 'bank-remove',
  markRefunded: 'cash-refund',
  markExcessRefunded: 'cash-refund',
  waive: 'cash-off',
};

const AVAILABILITY_OPTIONS = [
  { availability: 'in', icon: 'account-check-outline' },
  { availability: 'out', icon: 'account-arrow-right-outline' },
] as const;

type AttendeeChangesProps = AttendeeProps & {
  onOperation: (operation: PaymentOperation) => void;
  onClose: () => void;
};

export function AttendeeChanges({
  fixture,
  attendee,
  onOperation,
  onClose,
}: AttendeeChangesProps): ReactNode {
  const { t } = useTranslation();
  const { setAvailability, removeAttendee } = useAvailabilityChanges(fixture, attendee);
  const operations = listSecondaryOperations(fixture, attendee);
  const isCancelled = fixture.status === 'cancelled';
  const availabilityOptions = AVAILABILITY_OPTIONS.filter(
    ({ availability }) => !isCancelled && availability !== attendee.availability,
  );
  const canRemove = !isCancelled && !attendee.isRemoved && attendee.id !== fixture.ownAttendee?.id;

  if (isCancelled && operations.length === 0) {
    return null;
  }
  return (
    <CardList>
      {operations.map(operation => (
        <ActionRow
          key={operation}
          icon={OPERATION_ICONS[operation]}
          label={describeOperation(operation, attendee)}
          onPress={() => onOperation(operation)}
        />
      ))}
      {availabilityOptions.map(({ availability, icon }) => (
        <ActionRow
          key={availability}
          icon={icon}
          label={t(`ledger.sheet.setAvailability.${availability}`)}
          onPress={() => {
            onClose();
            setAvailability(availability);
          }}
        />
      ))}
      {canRemove && (
        <ActionRow
          icon="account-remove-outline"
          label={t('ledger.sheet.remove')}
          variant="destructive"
          onPress={() => {
            onClose();
            removeAttendee();
          }}
        />
      )}
    </CardList>
  );
}
