import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { v4 as generateUuid } from 'uuid';

import type { FixtureSummary, Squad } from '@domain/contracts';
import { buildDefaultDraft, type FixtureDraft } from '@domain/fixtureDraft';
import { useCurrentTime } from '@ui/shared/hooks/useCurrentTime';
import { useSubmitFormAction } from '@ui/shared/hooks/useSubmitFormAction';

import { type FixtureForm, useFixtureForm } from './useFixtureForm';

type CreateFixtureState = {
  form: FixtureForm;
  submitLabel: string;
  submitForm: () => void;
  isPaymentSheetOpen: boolean;
  closePaymentSheet: () => void;
  openPaymentDetails: () => void;
};

export function useCreateFixture(squad: Squad, fixtures: FixtureSummary[]): CreateFixtureState {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useCurrentTime();
  const form = useFixtureForm(buildDefaultDraft(squad, fixtures, now));
  const submitAction = useSubmitFormAction(form);
  const [fixtureId] = useState(() => generateUuid());
  const [isPaymentSheetOpen, setIsPaymentSheetOpen] = useState(false);
  const kickoffAt = useWatch({ control: form.control, name: 'kickoffAt' });
  const inviteeCount = kickoffAt > now ? squad.memberCount - 1 : 0;

  async function createFixture(draft: FixtureDraft): Promise<void> {
    if (!squad.hasPaymentDetails) {
      Keyboard.dismiss();
      setIsPaymentSheetOpen(true);
      return;
    }
    const fixture = { id: fixtureId, ...draft };
    const status = await submitAction({ type: 'createFixture', squadId: squad.id, fixture });
    if (status === 'sent') {
      navigation.dispatch(StackActions.replace('Fixture', { fixtureId }));
    } else if (status === 'queued') {
      navigation.goBack();
    }
  }

  function openPaymentDetails(): void {
    setIsPaymentSheetOpen(false);
    navigation.navigate('EditPaymentDetails', { squadId: squad.id });
  }

  return {
    form,
    submitLabel:
      inviteeCount > 0
        ? t('fixtureForm.create.submitAndInvite', { count: inviteeCount })
        : t('fixtureForm.create.submit'),
    submitForm: form.handleSubmit(createFixture),
    isPaymentSheetOpen,
    closePaymentSheet: () => setIsPaymentSheetOpen(false),
    openPaymentDetails,
  };
}
