import { t } from 'i18next';

import type { LedgerAttendee } from '@domain/contracts';
import { calculateAttendeeBalance, type FeeTerms, sumPence } from '@domain/ledger';
import { formatPence } from '@domain/money';

function joinSentences(sentences: (string | false)[]): string | null {
  return sentences.filter(Boolean).join(' ') || null;
}

/** Returns the attendees whom the server notifies of a change. */
export function listRecipients(attendees: LedgerAttendee[]): LedgerAttendee[] {
  return attendees.filter(({ canBeReminded, isRemoved }) => canBeReminded && !isRemoved);
}

/** Returns who is told about an edit and who is not, or null if there is nobody to tell. */
export function describeRecipients(attendees: LedgerAttendee[]): string | null {
  const recipients = listRecipients(attendees);
  const guests = attendees.filter(({ isGuest, availability }) => isGuest && availability !== 'out');
  return joinSentences([
    recipients.length > 0 && t('fixtureForm.edit.recipients', { count: recipients.length }),
    guests.length > 0 && t('fixtureForm.edit.guests', { count: guests.length }),
  ]);
}

function describeAmounts(kind: 'underpaid' | 'overpaid', amountsPence: number[]): string | false {
  const count = amountsPence.filter(pence => pence > 0).length;
  const amount = formatPence(sumPence(amountsPence, pence => pence));
  return count > 0 && t(`fixtureForm.fee.${kind}`, { count, amount });
}

/** Returns the effect of `newTerms` on players who have paid or claimed, or null if it has none. */
export function describeFeeChange(newTerms: FeeTerms, attendees: LedgerAttendee[]): string | null {
  const attendeesIn = attendees.filter(({ availability }) => availability === 'in');
  const balances = attendeesIn
    .filter(({ payment }) => payment === 'paid')
    .map(attendee => calculateAttendeeBalance(newTerms, attendee));
  const claims = attendeesIn.filter(
    ({ payment, paymentAmountPence }) =>
      payment === 'claimed' && paymentAmountPence !== newTerms.feePence,
  );
  const owedAmounts = balances.map(({ owedPence }) => owedPence);
  const refundAmounts = balances.map(({ refundDuePence }) => refundDuePence);
  return joinSentences([
    describeAmounts('underpaid', owedAmounts),
    describeAmounts('overpaid', refundAmounts),
    claims.length > 0 && t('fixtureForm.fee.claimed', { count: claims.length }),
  ]);
}
