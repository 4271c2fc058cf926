import { useTranslation } from 'react-i18next';

import { useActionQueue, useUnsyncedActions } from '@data/actions/hooks';
import type { Attendee, Availability, Fixture } from '@domain/contracts';
import { getFirstName } from '@domain/names';
import { usePlatform } from '@platform/context';
import { useShowToast } from '@ui/shared/components';

type PlayerActions = {
  setAvailability: (availability: Availability) => void;
  claimPayment: () => void;
};

export function usePlayerActions(fixture: Fixture, attendee: Attendee): PlayerActions {
  const { t } = useTranslation();
  const { haptics } = usePlatform();
  const actionQueue = useActionQueue();
  const showToast = useShowToast();
  const target = { squadId: fixture.squadId, fixtureId: fixture.id, attendeeId: attendee.id };

  function setAvailability(availability: Availability): void {
    if (availability !== attendee.availability) {
      haptics.playSelection();
      actionQueue.enqueueAction({ type: 'setOwnAvailability', availability, ...target });
    }
  }

  function claimPayment(): void {
    haptics.playSuccess();
    actionQueue.enqueueAction({ type: 'claimPayment', ...target });
    showToast({
      message: t('player.claimConfirmation', { organiser: getFirstName(fixture.organiserName) }),
    });
  }

  return { setAvailability, claimPayment };
}

export function useIsActionUnsynced(
  type: 'setOwnAvailability' | 'claimPayment',
  attendeeId: string,
): boolean {
  return useUnsyncedActions().some(
    ({ action }) => action.type === type && action.attendeeId === attendeeId,
  );
}
