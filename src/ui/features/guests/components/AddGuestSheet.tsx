import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Fixture } from '@domain/contracts';
import {
  Button,
  CentredHeading,
  Chip,
  ChipGroup,
  FieldError,
  FieldFrame,
  FormTextField,
  Notice,
  Sheet,
} from '@ui/shared/components';

import { useAddGuestForm } from '../hooks/useAddGuestForm';

type AddGuestFormProps = { fixture: Fixture; onClose: () => void };

function AddGuestForm({ fixture, onClose }: AddGuestFormProps): ReactNode {
  const { t } = useTranslation();
  const { form, isFull, suggestedNames, submitForm, submitName } = useAddGuestForm(
    fixture,
    onClose,
  );
  const { errors, isSubmitting } = form.formState;

  return (
    <>
      <CentredHeading title={t('guests.add.title')} message={t('guests.add.message')} />
      {isFull && (
        <Notice
          icon="account-group-outline"
          tone="warning"
          title={t('errors.codes.fixture_full')}
          message={t('guests.add.fullMessage')}
        />
      )}
      {suggestedNames.length > 0 && (
        <FieldFrame label={t('guests.add.recentGuests')}>
          <ChipGroup>
            {suggestedNames.map(name => (
              <Chip key={name} label={name} icon="plus" onPress={() => submitName(name)} />
            ))}
          </ChipGroup>
        </FieldFrame>
      )}
      <FormTextField
        control={form.control}
        name="name"
        label={t('guests.add.name')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      {errors.root?.message !== undefined && <FieldError message={errors.root.message} />}
      <Button label={t('guests.add.submit')} isBusy={isSubmitting} onPress={submitForm} />
    </>
  );
}

export function AddGuestSheet({
  fixture,
  isOpen,
  onClose,
}: AddGuestFormProps & { isOpen: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} label={t('guests.add.title')} onClose={onClose}>
      <AddGuestForm fixture={fixture} onClose={onClose} />
    </Sheet>
  );
}
