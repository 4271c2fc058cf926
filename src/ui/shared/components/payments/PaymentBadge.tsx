import { t } from 'i18next';
import type { ReactNode } from 'react';

import type { Attendee, PaymentState } from '@domain/contracts';
import { isUnderpaid } from '@domain/ledger';
import { formatPence } from '@domain/money';
import type { Tone } from '@ui/shared/theme';

import { Badge } from '../primitives/Badge';

const PAYMENT_TONES: Record<PaymentState, Tone> = {
  unpaid: 'neutral',
  claimed: 'warning',
  paid: 'success',
  waived: 'neutral',
};

export function describePayment(attendee: Attendee): string {
  if (isUnderpaid(attendee)) {
    return t('common.underpaid', { amount: formatPence(attendee.owedPence) });
  }
  return t(`common.payment.${attendee.payment}`);
}

export function PaymentBadge({ attendee }: { attendee: Attendee }): ReactNode {
  const tone = isUnderpaid(attendee) ? 'warning' : PAYMENT_TONES[attendee.payment];
  return <Badge label={describePayment(attendee)} tone={tone} />;
}
