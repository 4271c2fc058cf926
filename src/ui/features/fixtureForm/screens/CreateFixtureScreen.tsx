import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFixtureList } from '@data/queries/fixtures';
import { useSquad } from '@data/queries/squads';
import type { FixtureSummary, Squad } from '@domain/contracts';
import type { ScreenProps } from '@ui/app/navigation/types';
import { ConfirmSheet, FormScreen } from '@ui/shared/components';

import { FixtureFields } from '../components/FixtureFields';
import { FixtureFormFallback } from '../components/FixtureFormFallback';
import { useCreateFixture } from '../hooks/useCreateFixture';

export function CreateFixtureScreen({ route }: ScreenProps<'CreateFixture'>): ReactNode {
  const { t } = useTranslation();
  const squadQuery = useSquad(route.params.squadId);
  const listQuery = useFixtureList(route.params.squadId);
  // The list only supplies defaults: the form opens if it fails, and stays open while it retries.
  const [hasListSettled, setHasListSettled] = useState(false);
  if (!hasListSettled && (listQuery.data || listQuery.error || listQuery.isPaused)) {
    setHasListSettled(true);
  }

  if (squadQuery.data === undefined || !hasListSettled) {
    return (
      <FixtureFormFallback
        title={t('fixtureForm.create.title')}
        queries={[squadQuery, listQuery]}
      />
    );
  }
  return <CreateFixtureForm squad={squadQuery.data} fixtures={listQuery.data ?? []} />;
}

type CreateFixtureFormProps = { squad: Squad; fixtures: FixtureSummary[] };

function CreateFixtureForm({ squad, fixtures }: CreateFixtureFormProps): ReactNode {
  const { t } = useTranslation();
  const {
    form,
    submitLabel,
    submitForm,
    isPaymentSheetOpen,
    closePaymentSheet,
    openPaymentDetails,
  } = useCreateFixture(squad, fixtures);

  return (
    <FormScreen
      title={t('fixtureForm.create.title')}
      submitLabel={submitLabel}
      formState={form.formState}
      onSubmit={submitForm}
    >
      <FixtureFields
        form={form}
        otherFixtures={fixtures}
        pastKickoffWarning={t('fixtureForm.create.pastKickoff')}
      />
      <ConfirmSheet
        isOpen={isPaymentSheetOpen}
        icon="bank-outline"
        title={t('fixtureForm.paymentDetails.title')}
        message={t('fixtureForm.paymentDetails.message')}
        confirmLabel={t('fixtureForm.paymentDetails.add')}
        onConfirm={openPaymentDetails}
        onClose={closePaymentSheet}
      />
    </FormScreen>
  );
}
