import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FixtureSummary } from '@domain/contracts';
import { listRecentVenues } from '@domain/venue/recentVenues';
import { FormTextField } from '@ui/shared/components';

import type { FixtureForm } from '../hooks/useFixtureForm';
import { FeeSection } from './FeeSection';
import { ScheduleSection } from './ScheduleSection';
import { VenueSection } from './VenueSection';

type FixtureFieldsProps = {
  form: FixtureForm;
  /** The squad's other fixtures, latest first. */
  otherFixtures: FixtureSummary[];
  pastKickoffWarning: string;
  feeWarning?: string | null;
};

export function FixtureFields({
  form,
  otherFixtures,
  pastKickoffWarning,
  feeWarning = null,
}: FixtureFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <VenueSection form={form} recentVenues={listRecentVenues(otherFixtures)} />
      <ScheduleSection
        form={form}
        otherFixtures={otherFixtures}
        pastKickoffWarning={pastKickoffWarning}
      />
      <FeeSection form={form} feeWarning={feeWarning} />
      <FormTextField
        multiline
        control={form.control}
        name="notes"
        label={t('fixtureForm.notes.label')}
        placeholder={t('fixtureForm.notes.placeholder')}
        hint={t('fixtureForm.notes.hint')}
      />
    </>
  );
}
