import { useTranslation } from 'react-i18next';

import { useActionQueue } from '@data/actions/hooks';
import type { Action } from '@data/actions/types';
import type { Availability, Fixture, LedgerAttendee } from '@domain/contracts';
import { usePlatform } from '@platform/context';
import { useShowToast } from '@ui/shared/components';
import { describeError } from '@ui/shared/format/errors';

import { getAttendeeTarget } from '../actionTargets';

type AvailabilityChanges = {
  setAvailability: (availability: Exclude<Availability, 'pending'>) => void;
  removeAttendee: () => void;
};

/** Returns the organiser's changes to the availability of `attendee`, each with Undo. */
export function useAvailabilityChanges(
  fixture: Fixture,
  attendee: LedgerAttendee,
): AvailabilityChanges {
  const { t } = useTranslation();
  const actionQueue = useActionQueue();
  const { haptics } = usePlatform();
  const showToast = useShowToast();
  const { name } = attendee;
  const isOwn = attendee.id === fixture.ownAttendee?.id;
  const target = getAttendeeTarget(fixture, attendee);
  const undoAction: Action = attendee.isRemoved
    ? { type: 'removeAttendee', ...target }
    : { type: 'setAvailability', ...target, availability: attendee.availability };

  async function submitChange(action: Action, message: string): Promise<void> {
    haptics.playSelection();
    showToast({ message, onUndo: () => actionQueue.enqueueAction(undoAction) });
    const outcome = await actionQueue.submitAction(action);
    if (outcome.status === 'refused') {
      showToast({ message: describeError(outcome.error), isError: true });
    }
  }

  return {
    setAvailability: availability =>
      submitChange(
        { type: 'setAvailability', ...target, availability },
        isOwn
          ? t(`ledger.toasts.ownAvailability.${availability}`)
          : t(`ledger.toasts.availability.${availability}`, { name }),
      ),
    removeAttendee: () =>
      submitChange({ type: 'removeAttendee', ...target }, t('ledger.toasts.removed', { name })),
  };
}
