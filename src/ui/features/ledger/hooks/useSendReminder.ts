import { useState } from 'react';

import { useActionQueue } from '@data/actions/hooks';
import type { Fixture, LedgerAttendee } from '@domain/contracts';
import { useShowToast } from '@ui/shared/components';

import { getAttendeeTarget, getFixtureTarget } from '../actionTargets';
import { describeReminderOutcome } from '../describeReminder';

type ReminderSender = { isSending: boolean; sendReminder: () => Promise<void> };

/** Reminds `attendee` or, without one, every eligible attendee, and reports the outcome. */
export function useSendReminder(fixture: Fixture, attendee?: LedgerAttendee): ReminderSender {
  const actionQueue = useActionQueue();
  const showToast = useShowToast();
  const [isSending, setIsSending] = useState(false);

  async function sendReminder(): Promise<void> {
    setIsSending(true);
    const outcome = await actionQueue.submitAction(
      attendee
        ? { type: 'remindAttendee', ...getAttendeeTarget(fixture, attendee) }
        : { type: 'remindFixture', ...getFixtureTarget(fixture) },
    );
    setIsSending(false);
    showToast(describeReminderOutcome(outcome, attendee?.name));
  }

  return { isSending, sendReminder };
}
