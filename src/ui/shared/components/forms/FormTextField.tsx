import type { ReactNode } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { Text } from '../primitives/Text';
import { TextField, type TextFieldProps } from './TextField';

type FormTextFieldProps<Input extends FieldValues, Output> = TextFieldProps & {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, string>;
};

/** A `TextField` bound to a react-hook-form field. */
export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  onBlur,
  ...fieldProps
}: FormTextFieldProps<Input, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });

  function handleBlur(): void {
    field.onBlur();
    onBlur?.();
  }

  return (
    <TextField
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      onBlur={handleBlur}
      {...fieldProps}
    />
  );
}

/** A `FormTextField` for an amount in pounds. Validate it with `buildFeeSchema`. */
export function FormFeeField<Input extends FieldValues, Output>(
  props: FormTextFieldProps<Input, Output>,
): ReactNode {
  const currencySymbol = (
    <Text aria-hidden variant="label" color="textSecondary">
      £
    </Text>
  );
  return (
    <FormTextField inputMode="decimal" selectTextOnFocus leading={currencySymbol} {...props} />
  );
}
