import { useTranslation } from 'react-i18next';

import type { LedgerAttendee } from '@domain/contracts';
import { OPERATION_PAYMENTS, type PaymentOperation } from '@domain/paymentOperations';

import type { RowFixture } from '../types';
import { usePaymentChanges } from './usePaymentChanges';

type ApplyOperation = (attendee: LedgerAttendee, operation: PaymentOperation) => void;

/** Returns a function that applies a payment operation to a row of `fixture`, with Undo. */
export function usePaymentOperation(fixture: RowFixture): ApplyOperation {
  const { t } = useTranslation();
  const setPayments = usePaymentChanges();
  return (attendee, operation) => {
    const toastMessage = t(`ledger.toasts.${operation}`, { name: attendee.name });
    setPayments([{ fixture, attendee }], OPERATION_PAYMENTS[operation], toastMessage);
  };
}
