import { useCallback } from 'react';

import { useActionQueue } from '@data/actions/hooks';
import type { Action } from '@data/actions/types';
import type { Attendee, FixtureSummary, PaymentState } from '@domain/contracts';
import { getMarkPaidPence } from '@domain/ledger';
import { usePlatform } from '@platform/context';
import { useShowToast } from '@ui/shared/components';

import { getAttendeeTarget } from '../actionTargets';

export type PaymentRow = {
  fixture: Pick<FixtureSummary, 'id' | 'squadId' | 'feePence'>;
  attendee: Attendee & { name: string };
};

export type MarkedPayment = Exclude<PaymentState, 'claimed'>;

type SetPayments = (rows: PaymentRow[], payment: MarkedPayment, toastMessage: string) => void;

function buildPaymentAction(
  { fixture, attendee }: PaymentRow,
  payment: PaymentState,
  amountPence: number | null,
): Action {
  return { type: 'setPayment', ...getAttendeeTarget(fixture, attendee), payment, amountPence };
}

/** Returns a function that sets the payment of `rows`, with one Undo that restores them all. */
export function usePaymentChanges(): SetPayments {
  const actionQueue = useActionQueue();
  const { haptics } = usePlatform();
  const showToast = useShowToast();

  return useCallback(
    (rows, payment, toastMessage) => {
      function restorePayments(): void {
        for (const row of rows) {
          const { payment: previousPayment, paymentAmountPence } = row.attendee;
          actionQueue.enqueueAction(buildPaymentAction(row, previousPayment, paymentAmountPence));
        }
      }

      for (const row of rows) {
        const amountPence = payment === 'paid' ? getMarkPaidPence(row.fixture, row.attendee) : null;
        actionQueue.enqueueAction(buildPaymentAction(row, payment, amountPence));
      }
      if (payment === 'paid') {
        haptics.playSuccess();
      } else {
        haptics.playSelection();
      }
      showToast({ message: toastMessage, onUndo: restorePayments });
    },
    [actionQueue, haptics, showToast],
  );
}
