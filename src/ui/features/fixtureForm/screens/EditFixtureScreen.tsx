import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFixture, useFixtureList } from '@data/queries/fixtures';
import { useLedger } from '@data/queries/ledger';
import type { Fixture } from '@domain/contracts';
import type { ScreenProps } from '@ui/app/navigation/types';
import { FormScreen, Notice } from '@ui/shared/components';

import { FixtureFields } from '../components/FixtureFields';
import { FixtureFormFallback } from '../components/FixtureFormFallback';
import { describeRecipients } from '../describeEdit';
import { useEditFixture } from '../hooks/useEditFixture';

export function EditFixtureScreen({ route }: ScreenProps<'EditFixture'>): ReactNode {
  const { t } = useTranslation();
  const fixtureQuery = useFixture(route.params.fixtureId);

  if (fixtureQuery.data === undefined) {
    return <FixtureFormFallback title={t('fixtureForm.edit.title')} queries={[fixtureQuery]} />;
  }
  return <EditFixtureForm fixture={fixtureQuery.data} />;
}

function EditFixtureForm({ fixture }: { fixture: Fixture }): ReactNode {
  const { t } = useTranslation();
  const ledgerQuery = useLedger(fixture);
  const fixtures = useFixtureList(fixture.squadId).data ?? [];
  const attendees = ledgerQuery.data?.attendees ?? [];
  const { form, feeWarning, submitLabel, submitForm } = useEditFixture(fixture, attendees);
  const recipientsMessage = describeRecipients(attendees);
  const title = t('fixtureForm.edit.title');

  if (ledgerQuery.data === undefined) {
    return <FixtureFormFallback title={title} queries={[ledgerQuery]} />;
  }
  return (
    <FormScreen
      title={title}
      submitLabel={submitLabel}
      formState={form.formState}
      onSubmit={submitForm}
    >
      {recipientsMessage !== null && <Notice icon="bell-outline" message={recipientsMessage} />}
      <FixtureFields
        form={form}
        otherFixtures={fixtures.filter(({ id }) => id !== fixture.id)}
        pastKickoffWarning={t('fixtureForm.edit.pastKickoff')}
        feeWarning={feeWarning}
      />
    </FormScreen>
  );
}
