import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '@data/queries/currentUser';
import type { PaymentDetailsInput } from '@domain/contracts';
import { formatInGroupsOfFour, formatSortCode } from '@domain/grouping';
import { useShowToast } from '@ui/shared/components';
import { useSubmitFormAction } from '@ui/shared/hooks/useSubmitFormAction';

import { buildPaymentDetailsSchema, type PaymentDetailsValues } from '../paymentDetailsSchema';

type PaymentDetailsFormState = {
  form: UseFormReturn<PaymentDetailsValues>;
  submitForm: () => void;
};

export function usePaymentDetailsForm(
  squadId: string,
  details: PaymentDetailsInput | null,
): PaymentDetailsFormState {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { displayName } = useCurrentUser();
  const form = useForm({
    resolver: zodResolver(buildPaymentDetailsSchema()),
    defaultValues: {
      accountName: details?.accountName ?? displayName ?? '',
      sortCode: formatSortCode(details?.sortCode ?? ''),
      accountNumber: details?.accountNumber ?? '',
      iban: formatInGroupsOfFour(details?.iban ?? ''),
      paymentLinkUrl: details?.paymentLinkUrl ?? '',
      referenceHint: details?.referenceHint ?? '',
    },
  });
  const submitFormAction = useSubmitFormAction(form);

  async function savePaymentDetails(paymentDetails: PaymentDetailsValues): Promise<void> {
    const status = await submitFormAction({ type: 'savePaymentDetails', squadId, paymentDetails });
    if (status === 'sent') {
      showToast({ message: t('settings.paymentForm.saved') });
    }
    if (status !== 'refused') {
      navigation.goBack();
    }
  }

  return { form, submitForm: form.handleSubmit(savePaymentDetails) };
}
