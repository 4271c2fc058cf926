import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@ui/shared/components';

import type { NameForm } from '../hooks/useNameForm';

export function NameField({ form, onSubmit }: { form: NameForm; onSubmit: () => void }): ReactNode {
  const { t } = useTranslation();
  const { errors } = useFormState({ control: form.control });
  return (
    <FormTextField
      control={form.control}
      name="displayName"
      label={t('profile.name.label')}
      placeholder={t('profile.name.placeholder')}
      error={errors.displayName?.message ?? errors.root?.message}
      autoFocus
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
      enterKeyHint="done"
      onSubmitEditing={onSubmit}
    />
  );
}
