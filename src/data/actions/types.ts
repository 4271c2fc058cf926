import type { ApiError } from '@data/api/errors';
import type {
  Availability,
  FixtureChanges,
  NewFixture,
  NewSquad,
  PaymentDetailsInput,
  PaymentState,
  RemindAttendeeResult,
  RemindFixtureResult,
  SquadChanges,
} from '@domain/contracts';

export type FixtureTarget = { squadId: string; fixtureId: string };

type OwnAttendeeTarget = FixtureTarget & { attendeeId: string };

export type AttendeeTarget = OwnAttendeeTarget & { attendeeName: string };

/** A queueable write. Each one carries its target state, so sending it twice is harmless. */
export type Action =
  | { type: 'updateProfile'; displayName: string }
  | { type: 'createSquad'; squad: NewSquad }
  | { type: 'updateSquad'; squadId: string; changes: SquadChanges }
  | { type: 'savePaymentDetails'; squadId: string; paymentDetails: PaymentDetailsInput }
  | { type: 'createFixture'; squadId: string; fixture: NewFixture }
  | ({ type: 'updateFixture'; changes: FixtureChanges } & FixtureTarget)
  | ({ type: 'cancelFixture' } & FixtureTarget)
  | ({ type: 'remindFixture' } & FixtureTarget)
  | ({ type: 'setOwnAvailability'; availability: Availability } & OwnAttendeeTarget)
  | ({ type: 'claimPayment' } & OwnAttendeeTarget)
  | ({ type: 'addGuest' } & AttendeeTarget)
  | ({ type: 'setAvailability'; availability: Availability } & AttendeeTarget)
  | ({ type: 'setPayment'; payment: PaymentState; amountPence: number | null } & AttendeeTarget)
  | ({ type: 'removeAttendee' } & AttendeeTarget)
  | ({ type: 'remindAttendee' } & AttendeeTarget);

export type PendingAction = { id: string; action: Action; createdAt: number };

/** Only reminders have a result. Other actions put theirs in the query cache. */
export type ActionResult = RemindAttendeeResult | RemindFixtureResult | null;

export type ActionOutcome =
  | { status: 'sent'; result: ActionResult }
  | { status: 'refused'; error: ApiError }
  | { status: 'queued' };

export type DroppedAction = PendingAction & { reason: ApiError | 'expired' };
