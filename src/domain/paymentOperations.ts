import type { Attendee, PaymentState } from './contracts';
import { type FeeTerms, getChargePence } from './ledger';

/** The payment state that each of the organiser's operations sets. */
export const OPERATION_PAYMENTS = {
  markPaid: 'paid',
  markUnpaid: 'unpaid',
  rejectClaim: 'unpaid',
  markRefunded: 'unpaid',
  // After a fee cut, marking the row paid again records the current fee.
  markExcessRefunded: 'paid',
  waive: 'waived',
} as const satisfies Record<string, PaymentState>;

export type PaymentOperation = keyof typeof OPERATION_PAYMENTS;

/** A row that is still charged gets back only its overpayment. */
export function getRefundOperation(fixture: FeeTerms, attendee: Attendee): PaymentOperation {
  return getChargePence(fixture, attendee) > 0 ? 'markExcessRefunded' : 'markRefunded';
}

/** Returns the operation that settles the row's debt, claim or refund, or null if it has none. */
export function getSettlingOperation(
  fixture: FeeTerms,
  attendee: Attendee,
): PaymentOperation | null {
  if (attendee.refundDuePence > 0) {
    return getRefundOperation(fixture, attendee);
  }
  return attendee.owedPence > 0 || attendee.payment === 'claimed' ? 'markPaid' : null;
}

/** Returns the operation of the row's one-tap toggle, or null if the row has no toggle. */
export function getToggleOperation(fixture: FeeTerms, attendee: Attendee): PaymentOperation | null {
  const settlingOperation = getSettlingOperation(fixture, attendee);
  if (settlingOperation === null) {
    return attendee.payment === 'paid' ? 'markUnpaid' : null;
  }
  return settlingOperation === 'markPaid' ? settlingOperation : null;
}

/** Lists the operations that apply to the row, other than its settling operation. */
export function listSecondaryOperations(fixture: FeeTerms, attendee: Attendee): PaymentOperation[] {
  const { payment } = attendee;
  const settlingOperation = getSettlingOperation(fixture, attendee);
  const hasFee = fixture.feePence > 0;
  const operations: PaymentOperation[] = [];

  if (hasFee && payment !== 'paid' && settlingOperation === null) {
    operations.push('markPaid');
  }
  if (payment !== 'unpaid' && settlingOperation !== 'markRefunded') {
    operations.push(payment === 'claimed' ? 'rejectClaim' : 'markUnpaid');
  }
  if (hasFee && payment !== 'waived' && fixture.status !== 'cancelled') {
    operations.push('waive');
  }
  return operations;
}
