import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CAPACITY_RANGE } from '@domain/fixtureDraft';
import { Chip, ChipGroup, FormFeeField, Notice, Section } from '@ui/shared/components';

import { type FixtureForm, USER_EDIT_OPTIONS } from '../hooks/useFixtureForm';
import { FieldPair } from './FieldPair';
import { StepperField } from './StepperField';

const CAPACITY_PRESETS = ['', '10', '12', '14', '16', '22', '30'];
const START_CAPACITY = 10;

type FeeSectionProps = { form: FixtureForm; feeWarning: string | null };

export function FeeSection({ form, feeWarning }: FeeSectionProps): ReactNode {
  const { t } = useTranslation();
  const selectedCapacity = useWatch({ control: form.control, name: 'capacity' });
  const unlimitedLabel = t('fixtureForm.capacity.unlimited');

  return (
    <Section title={t('fixtureForm.fee.title')}>
      <FieldPair>
        <FormFeeField
          control={form.control}
          name="feePence"
          label={t('fixtureForm.fee.label')}
          enterKeyHint="done"
        />
        <StepperField
          form={form}
          name="capacity"
          label={t('fixtureForm.capacity.label')}
          decrementLabel={t('fixtureForm.capacity.decrement')}
          incrementLabel={t('fixtureForm.capacity.increment')}
          placeholder={unlimitedLabel}
          range={CAPACITY_RANGE}
          step={1}
          startValue={START_CAPACITY}
        />
      </FieldPair>
      {feeWarning !== null && <Notice tone="warning" icon="cash-sync" message={feeWarning} />}
      <ChipGroup overflow="scroll">
        {CAPACITY_PRESETS.map(capacity => (
          <Chip
            key={capacity}
            role="radio"
            label={
              capacity === '' ? unlimitedLabel : t('fixtureForm.capacity.preset', { capacity })
            }
            isSelected={capacity === selectedCapacity}
            onPress={() => form.setValue('capacity', capacity, USER_EDIT_OPTIONS)}
          />
        ))}
      </ChipGroup>
    </Section>
  );
}
