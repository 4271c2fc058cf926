import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { parseFee } from '@domain/money';
import { FormFeeField, FormScreen, FormTextField } from '@ui/shared/components';

import type { SquadFormOutput, SquadFormState } from '../hooks/useSquadForm';
import { SportField } from './SportField';
import { SquadIdentityCard } from './SquadIdentityCard';

function SquadPreview({ control }: Pick<SquadFormState, 'control'>): ReactNode {
  const { t } = useTranslation();
  const [name, sport, feeText] = useWatch({ control, name: ['name', 'sport', 'defaultFeePence'] });
  const fee = parseFee(feeText);
  return (
    <SquadIdentityCard
      name={name.trim() || t('squadForm.unnamed')}
      sport={sport.trim() || t('squadForm.other')}
      feePence={'pence' in fee ? fee.pence : null}
    />
  );
}

type SquadFormProps = {
  title: string;
  form: SquadFormState;
  onSubmit: (values: SquadFormOutput) => Promise<void>;
};

export function SquadForm({ title, form, onSubmit }: SquadFormProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FormScreen
      title={title}
      submitLabel={t('squadForm.save')}
      formState={form.formState}
      onSubmit={form.handleSubmit(onSubmit)}
    >
      <SquadPreview control={form.control} />
      <FormTextField
        control={form.control}
        name="name"
        label={t('squadForm.name')}
        placeholder={t('squadForm.namePlaceholder')}
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="done"
      />
      <SportField form={form} />
      <FormFeeField
        control={form.control}
        name="defaultFeePence"
        label={t('squadForm.fee')}
        hint={t('squadForm.feeHint')}
        autoComplete="off"
        enterKeyHint="done"
      />
    </FormScreen>
  );
}
