import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import type { FieldValues, FormState } from 'react-hook-form';

import { Column } from '../layout/Flex';
import { Screen } from '../layout/Screen';
import { ScreenFooter } from '../layout/ScreenFooter';
import { Button } from '../primitives/Button';
import { DiscardChangesSheet } from './DiscardChangesSheet';
import { FieldError } from './FieldFrame';
import { FormScrollView } from './FormScrollView';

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
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  // A submit handler navigates while `isSubmitting` is still true.
  usePreventRemove(isDirty && !isSubmitting, ({ data }) => setBlockedAction(data.action));

  return (
    <Screen title={title} backButton="close">
      <FormScrollView>{children}</FormScrollView>
      <ScreenFooter>
        <Column gap="sm">
          {errors.root?.message !== undefined && <FieldError message={errors.root.message} />}
          <Button label={submitLabel} isBusy={isSubmitting} onPress={onSubmit} />
        </Column>
      </ScreenFooter>
      <DiscardChangesSheet
        isOpen={blockedAction !== null}
        onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    </Screen>
  );
}
