import { zodResolver } from '@hookform/resolvers/zod';
import { type SetValueConfig, useForm, type UseFormReturn } from 'react-hook-form';

import type { FixtureDraft } from '@domain/fixtureDraft';

import { buildFixtureSchema, buildFormValues, type FixtureFormValues } from '../schema';

export type FixtureForm = UseFormReturn<FixtureFormValues, unknown, FixtureDraft>;

/** Makes `setValue` behave as an edit by the user. */
export const USER_EDIT_OPTIONS: SetValueConfig = { shouldDirty: true, shouldValidate: true };

export function useFixtureForm(initialDraft: FixtureDraft, inCount = 0): FixtureForm {
  return useForm({
    defaultValues: buildFormValues(initialDraft),
    resolver: zodResolver(buildFixtureSchema(inCount)),
  });
}
