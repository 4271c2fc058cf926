import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import type { FieldValues, FormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Column } from '../layout/Flex';
import { Screen } from '../layout/Screen';
import { ScreenFooter } from '../layout/ScreenFooter';
import { ScreenScrollView } from '../layout/ScreenScrollView';
import { ConfirmSheet } from '../overlays/ConfirmSheet';
import { Button } from '../primitives/Button';
import { FieldError } from './FieldFrame';

type FormScreenProps<Input extends FieldValues> = {
  title: string;
  submitLabel: string;
  formState: FormState<Input>;
  onSubmit: () => void;
  children: ReactNode;
};

/** A full-screen form with a pinned submit button. It asks before discarding edits. */
export function FormScreen<Input extends FieldValues>({
  title,
  submitLabel,
  formState: { isDirty, isSubmitting, errors },
  onSubmit,
  children,
}: FormScreenProps<Input>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  // A submit handler navigates while `isSubmitting` is still true.
  usePreventRemove(isDirty && !isSubmitting, ({ data }) => setBlockedAction(data.action));

  return (
    <Screen title={title} backButton="close">
      <ScreenScrollView canRefresh={false}>{children}</ScreenScrollView>
      <ScreenFooter>
        <Column gap="sm">
          {errors.root?.message !== undefined && <FieldError message={errors.root.message} />}
          <Button label={submitLabel} isBusy={isSubmitting} onPress={onSubmit} />
        </Column>
      </ScreenFooter>
      <ConfirmSheet
        isOpen={blockedAction !== null}
        isDestructive
        icon="pencil-off-outline"
        title={t('forms.discard.title')}
        message={t('forms.discard.message')}
        confirmLabel={t('forms.discard.confirm')}
        cancelLabel={t('forms.discard.cancel')}
        onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    </Screen>
  );
}
