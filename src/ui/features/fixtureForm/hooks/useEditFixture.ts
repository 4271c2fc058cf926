import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Fixture, LedgerAttendee } from '@domain/contracts';
import { type FixtureDraft, getDraftChanges, hasNotifyingChange } from '@domain/fixtureDraft';
import { parseFee } from '@domain/money';
import { useShowToast } from '@ui/shared/components';
import { useSubmitFormAction } from '@ui/shared/hooks/useSubmitFormAction';

import { describeFeeChange, listRecipients } from '../describeEdit';
import { type FixtureForm, useFixtureForm } from './useFixtureForm';

type EditFixtureState = {
  form: FixtureForm;
  feeWarning: string | null;
  submitLabel: string;
  submitForm: () => void;
};

export function useEditFixture(fixture: Fixture, attendees: LedgerAttendee[]): EditFixtureState {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useShowToast();
  // Changes are relative to the values first shown, so an edit from another device is not reverted.
  const [original] = useState(fixture);
  const form = useFixtureForm(original, fixture.inCount);
  const submitAction = useSubmitFormAction(form);
  const [venueName, venueAddress, kickoffAt, feeText] = useWatch({
    control: form.control,
    name: ['venueName', 'venueAddress', 'kickoffAt', 'feePence'],
  });
  const parsedFee = parseFee(feeText);
  const feePence = 'pence' in parsedFee ? parsedFee.pence : original.feePence;
  const isNotifying = hasNotifyingChange(original, {
    venueName: venueName.trim(),
    venueAddress: venueAddress.trim(),
    kickoffAt,
    feePence,
  });
  const recipientCount = isNotifying ? listRecipients(attendees).length : 0;

  async function updateFixture(draft: FixtureDraft): Promise<void> {
    const changes = getDraftChanges(original, draft);
    if (Object.keys(changes).length === 0) {
      navigation.goBack();
      return;
    }
    const { id: fixtureId, squadId } = fixture;
    const status = await submitAction({ type: 'updateFixture', squadId, fixtureId, changes });
    if (status === 'sent') {
      showToast({ message: t('fixtureForm.edit.saved') });
    }
    if (status !== 'refused') {
      navigation.goBack();
    }
  }

  return {
    form,
    feeWarning:
      feePence === original.feePence
        ? null
        : describeFeeChange({ ...fixture, feePence }, attendees),
    submitLabel:
      recipientCount > 0
        ? t('fixtureForm.edit.submitAndNotify', { count: recipientCount })
        : t('fixtureForm.edit.submit'),
    submitForm: form.handleSubmit(updateFixture),
  };
}
