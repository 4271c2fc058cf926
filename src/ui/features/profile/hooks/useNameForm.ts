import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useCurrentUser } from '@data/queries/currentUser';
import { MAX_NAME_LENGTH } from '@domain/names';
import { useSubmitFormAction } from '@ui/shared/hooks/useSubmitFormAction';
import { buildTextSchema } from '@ui/shared/validation/schemas';

// A new user's form unmounts when the name is queued, so it cannot show the server's refusal.
const PRINTABLE_TEXT_PATTERN = /^[^\p{Cc}\p{Zl}\p{Zp}]*$/u;

type NameValues = { displayName: string };

export type NameForm = UseFormReturn<NameValues, unknown, NameValues>;

export function useNameForm(onSaved?: () => void): { form: NameForm; submitForm: () => void } {
  const { t } = useTranslation();
  const currentName = useCurrentUser().displayName ?? '';
  const nameSchema = buildTextSchema(MAX_NAME_LENGTH)
    .min(1, t('profile.name.required'))
    .regex(PRINTABLE_TEXT_PATTERN, t('forms.fieldErrors.control_character'));
  const form = useForm({
    defaultValues: { displayName: currentName },
    resolver: zodResolver(z.object({ displayName: nameSchema })),
  });
  const submitAction = useSubmitFormAction(form);

  const submitForm = form.handleSubmit(async ({ displayName }) => {
    const isChanged = displayName !== currentName;
    if (isChanged && (await submitAction({ type: 'updateProfile', displayName })) === 'refused') {
      return;
    }
    onSaved?.();
  });

  return { form, submitForm };
}
