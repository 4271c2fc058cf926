import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { normaliseBankNumber } from '@domain/bankDetails';
import { FormTextField, type TextFieldProps } from '@ui/shared/components';

import type { PaymentDetailsValues } from '../paymentDetailsSchema';

type FieldName = keyof PaymentDetailsValues;

type PaymentFieldProps = Omit<TextFieldProps, 'label'> & {
  name: FieldName;
  /** The field that the return key focuses. */
  nextName?: FieldName;
  /** Groups a bank number's characters when the field loses focus. */
  formatNumber?: (bankNumber: string) => string;
};

export function PaymentField({
  name,
  nextName,
  formatNumber,
  ...inputProps
}: PaymentFieldProps): ReactNode {
  const { t } = useTranslation();
  const { control, formState, getValues, setFocus, setValue, trigger } =
    useFormContext<PaymentDetailsValues>();

  function updateText(text: string): void {
    setValue(name, text, { shouldDirty: true });
    if (formState.isSubmitted) {
      // The presence errors on `sortCode` and `accountNumber` depend on the other fields.
      trigger([name, 'sortCode', 'accountNumber']);
    }
  }

  return (
    <FormTextField
      control={control}
      name={name}
      label={t(`settings.payment.${name}`)}
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint={nextName ? 'next' : 'done'}
      submitBehavior={nextName && 'submit'}
      onSubmitEditing={nextName && (() => setFocus(nextName))}
      onChangeText={updateText}
      onBlur={
        formatNumber && (() => setValue(name, formatNumber(normaliseBankNumber(getValues(name)))))
      }
      {...inputProps}
    />
  );
}
