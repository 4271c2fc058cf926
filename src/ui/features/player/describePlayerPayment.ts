import { t } from 'i18next';

import type { Attendee, Fixture } from '@domain/contracts';
import { formatPence } from '@domain/money';
import { getFirstName } from '@domain/names';
import {
  getPlayerPaymentStatus,
  getRemainderPence,
  type PlayerPaymentStatus,
} from '@domain/playerStatus';

export type PlayerPayment = {
  status: PlayerPaymentStatus;
  attendee: Attendee;
  title: string;
  message: string;
};

export function describePlayerPayment(fixture: Fixture, now: number): PlayerPayment | null {
  const status = getPlayerPaymentStatus(fixture, now);
  const attendee = fixture.ownAttendee;
  if (status === null || attendee === null) {
    return null;
  }
  const values = {
    organiser: getFirstName(fixture.organiserName),
    fee: formatPence(fixture.feePence),
    sent: formatPence(attendee.paymentAmountPence ?? 0),
    remainder: formatPence(getRemainderPence(fixture, attendee)),
    refund: formatPence(attendee.refundDuePence),
  };
  return {
    status,
    attendee,
    title: t(`player.payment.${status}.title`, values),
    message: t(`player.payment.${status}.message`, values),
  };
}
