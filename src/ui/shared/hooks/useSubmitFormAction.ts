import { t } from 'i18next';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { useActionQueue } from '@data/actions/hooks';
import type { Action, ActionOutcome } from '@data/actions/types';
import { ApiError } from '@data/api/errors';
import { describeError } from '@ui/shared/format/errors';

/** Shows each of the server's field errors on the field of that name, and any other at the root. */
function showFormError<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  error: unknown,
): void {
  const serverFields = error instanceof ApiError ? error.body?.fields : null;
  const fieldErrors = Object.entries(serverFields ?? {}).filter(
    (entry): entry is [Path<Input>, string] => entry[0] in form.getValues(),
  );
  for (const [name, errorType] of fieldErrors) {
    const message = t(`forms.fieldErrors.${errorType}`, { defaultValue: t('forms.invalid') });
    form.setError(name, { message }, { shouldFocus: true });
  }
  if (fieldErrors.length === 0) {
    form.setError('root', { message: describeError(error) });
  }
}

/** Returns a function that submits an action, shows a refusal in `form`, and gives the status. */
export function useSubmitFormAction<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
): (action: Action) => Promise<ActionOutcome['status']> {
  const actionQueue = useActionQueue();
  return async action => {
    const outcome = await actionQueue.submitAction(action);
    if (outcome.status === 'refused') {
      showFormError(form, outcome.error);
    }
    return outcome.status;
  };
}
