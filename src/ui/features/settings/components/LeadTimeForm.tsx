import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, CentredHeading, FormTextField, Icon } from '@ui/shared/components';

import { buildLeadTimeSchema } from '../leadTimeSchema';

type LeadTimeFormProps = { existingLeadHours: number[]; onAdd: (hours: number) => void };

export function LeadTimeForm({ existingLeadHours, onAdd }: LeadTimeFormProps): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(buildLeadTimeSchema(existingLeadHours)),
    defaultValues: { hours: '' },
  });
  const submitForm = handleSubmit(({ hours }) => onAdd(hours));

  return (
    <>
      <CentredHeading
        title={t('settings.schedule.addTitle')}
        message={t('settings.schedule.addMessage')}
      />
      <FormTextField
        control={control}
        name="hours"
        label={t('settings.schedule.addField')}
        leading={<Icon name="clock-outline" color="primary" />}
        autoFocus
        autoComplete="off"
        inputMode="numeric"
        onSubmitEditing={() => submitForm()}
      />
      <Button label={t('settings.schedule.addSubmit')} onPress={submitForm} />
    </>
  );
}
