import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBalances } from '@data/queries/balances';
import type { Fixture, LedgerAttendee } from '@domain/contracts';
import { getPaidPence } from '@domain/ledger';
import { formatPence } from '@domain/money';
import { getSettlingOperation, type PaymentOperation } from '@domain/paymentOperations';
import { useSharePaymentRequest } from '@ui/features/balances/hooks/useSharePaymentRequest';
import { Button, ConfirmSheet, Sheet } from '@ui/shared/components';

import { describeOperation } from '../../describeAttendee';
import { usePaymentOperation } from '../../hooks/usePaymentOperation';
import { AttendeeChanges } from './AttendeeChanges';
import { AttendeeHeader } from './AttendeeHeader';
import { AttendeeLinks } from './AttendeeLinks';
import { PaymentHistory } from './PaymentHistory';
import { RemindNowButton } from './RemindNowButton';

type AttendeeSheetsProps = {
  fixture: Fixture;
  /** The selected row. Without one, every sheet is closed. */
  attendee: LedgerAttendee | undefined;
  onClose: () => void;
};

/** A row's sheet, its History, and the confirmation for waiving a paid row. */
export function AttendeeSheets({ fixture, attendee, onClose }: AttendeeSheetsProps): ReactNode {
  const { t } = useTranslation();
  const applyOperation = usePaymentOperation(fixture);
  // These two queries load with the ledger, so that a sheet opens at its final height, even offline.
  const balances = useBalances(fixture.squadId).data;
  const sharePaymentRequest = useSharePaymentRequest({
    id: fixture.squadId,
    name: fixture.squadName,
  });
  const [sheetName, setSheetName] = useState<'actions' | 'history' | 'waive'>('actions');
  const openSheetName = attendee && sheetName;
  const name = attendee?.name ?? '';
  const settlingOperation = attendee && getSettlingOperation(fixture, attendee);
  const paidPence = attendee ? getPaidPence(attendee) : 0;

  function showActions(): void {
    setSheetName('actions');
  }

  function applyAndClose(operation: PaymentOperation): void {
    if (attendee) {
      applyOperation(attendee, operation);
    }
    showActions();
    onClose();
  }

  function requestOperation(operation: PaymentOperation): void {
    if (operation === 'waive' && paidPence > 0) {
      setSheetName('waive');
    } else {
      applyAndClose(operation);
    }
  }

  return (
    <>
      <Sheet isOpen={openSheetName === 'actions'} label={name} onClose={onClose}>
        {attendee && (
          <>
            <AttendeeHeader fixture={fixture} attendee={attendee} />
            {settlingOperation && (
              <Button
                label={describeOperation(settlingOperation, attendee)}
                icon="check"
                onPress={() => applyAndClose(settlingOperation)}
              />
            )}
            {attendee.reminderKind !== null && (
              <RemindNowButton fixture={fixture} attendee={attendee} />
            )}
            <AttendeeLinks
              fixture={fixture}
              attendee={attendee}
              balances={balances}
              onSharePaymentRequest={sharePaymentRequest}
              onShowHistory={() => setSheetName('history')}
              onClose={onClose}
            />
            <AttendeeChanges
              fixture={fixture}
              attendee={attendee}
              onOperation={requestOperation}
              onClose={onClose}
            />
          </>
        )}
      </Sheet>
      <Sheet
        isOpen={openSheetName === 'history'}
        label={t('ledger.history.title')}
        onClose={showActions}
      >
        {attendee && <PaymentHistory fixture={fixture} attendee={attendee} />}
        <Button label={t('common.back')} variant="secondary" onPress={showActions} />
      </Sheet>
      <ConfirmSheet
        isOpen={openSheetName === 'waive'}
        icon="cash-refund"
        title={t('ledger.waive.title')}
        message={t('ledger.waive.message', {
          name,
          amount: formatPence(paidPence),
        })}
        confirmLabel={t('ledger.waive.confirm')}
        onConfirm={() => applyAndClose('waive')}
        onClose={showActions}
      />
    </>
  );
}
