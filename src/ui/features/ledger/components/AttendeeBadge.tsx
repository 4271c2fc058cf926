import { t } from 'i18next';
import type { ReactNode } from 'react';

import type { Attendee } from '@domain/contracts';
import { formatPence } from '@domain/money';
import { Badge, describePayment, PaymentBadge } from '@ui/shared/components';

/** Returns undefined for an unpaid row that owes nothing, which has no badge. */
export function getBadgeLabel(attendee: Attendee): string | undefined {
  if (attendee.refundDuePence > 0) {
    return t('ledger.row.refundDue', { amount: formatPence(attendee.refundDuePence) });
  }
  const hasBadge = attendee.payment !== 'unpaid' || attendee.owedPence > 0;
  return hasBadge ? describePayment(attendee) : undefined;
}

export function AttendeeBadge({ attendee }: { attendee: Attendee }): ReactNode {
  const label = getBadgeLabel(attendee);
  if (label === undefined) {
    return null;
  }
  return attendee.refundDuePence > 0 ? (
    <Badge label={label} tone="warning" />
  ) : (
    <PaymentBadge attendee={attendee} />
  );
}
