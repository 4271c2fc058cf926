import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';
import { z } from 'zod';

import { useActionQueue } from '@data/actions/hooks';
import { useLedger } from '@data/queries/ledger';
import { useRecentGuestNames } from '@data/queries/recentGuests';
import { isFixtureFull } from '@domain/attendance';
import type { Fixture } from '@domain/contracts';
import { MAX_NAME_LENGTH } from '@domain/names';
import { useShowToast } from '@ui/shared/components';
import { useSubmitFormAction } from '@ui/shared/hooks/useSubmitFormAction';
import { buildTextSchema } from '@ui/shared/validation/schemas';

type GuestValues = { name: string };

type AddGuestForm = {
  form: UseFormReturn<GuestValues, unknown, GuestValues>;
  /** The squad's recent guests who are not on the fixture yet. */
  suggestedNames: string[];
  /** Includes unsynced changes to the ledger, unlike `fixture.inCount`. */
  isFull: boolean;
  submitForm: () => void;
  submitName: (name: string) => void;
};

export function useAddGuestForm(fixture: Fixture, onAdded: () => void): AddGuestForm {
  const { t } = useTranslation();
  const actionQueue = useActionQueue();
  const showToast = useShowToast();
  const recentNames = useRecentGuestNames(fixture.squadId).data ?? [];
  const attendees = useLedger(fixture).data?.attendees ?? [];
  // One id per form makes a repeated submission idempotent.
  const [attendeeId] = useState(() => generateUuid());
  const otherAttendees = attendees.filter(({ id }) => id !== attendeeId);
  const otherGuests = otherAttendees.filter(({ isGuest }) => isGuest);
  const inCount = otherAttendees.filter(({ availability }) => availability === 'in').length;

  function isNameUnused(name: string): boolean {
    return otherGuests.every(guest => guest.name.toLowerCase() !== name.toLowerCase());
  }

  const nameSchema = buildTextSchema(MAX_NAME_LENGTH)
    .min(1, t('guests.add.nameRequired'))
    .refine(isNameUnused, t('guests.add.nameDuplicate'));
  const form = useForm({
    defaultValues: { name: '' },
    resolver: zodResolver(z.object({ name: nameSchema })),
  });
  const submitAction = useSubmitFormAction(form);

  const submitForm = form.handleSubmit(async ({ name }) => {
    const target = {
      squadId: fixture.squadId,
      fixtureId: fixture.id,
      attendeeId,
      attendeeName: name,
    };
    if ((await submitAction({ type: 'addGuest', ...target })) === 'refused') {
      return;
    }
    onAdded();
    showToast({
      message: t('guests.add.added', { name }),
      onUndo: () => actionQueue.enqueueAction({ type: 'removeAttendee', ...target }),
    });
  });

  function submitName(name: string): void {
    if (!form.formState.isSubmitting) {
      form.setValue('name', name);
      submitForm();
    }
  }

  return {
    form,
    isFull: isFixtureFull({ ...fixture, inCount }),
    suggestedNames: recentNames.filter(isNameUnused),
    submitForm,
    submitName,
  };
}
