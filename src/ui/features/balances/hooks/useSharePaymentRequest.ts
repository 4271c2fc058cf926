import { useTranslation } from 'react-i18next';

import { usePaymentDetails } from '@data/queries/paymentDetails';
import type { Squad } from '@domain/contracts';
import { useShowToast } from '@ui/shared/components';
import { useShareText } from '@ui/shared/hooks/useShareText';

import { describePaymentRequest, type PaymentRequest } from '../describePaymentRequest';

/** For the organiser only. Returns a function that opens the share sheet with the request. */
export function useSharePaymentRequest(
  squad: Pick<Squad, 'id' | 'name'>,
): (request: PaymentRequest) => void {
  const { t } = useTranslation();
  const shareText = useShareText();
  const showToast = useShowToast();
  const details = usePaymentDetails(squad.id).data;

  return request => {
    if (details === undefined) {
      showToast({ message: t('errors.network'), isError: true });
    } else if (details === null) {
      showToast({ message: t('errors.codes.payment_details_required'), isError: true });
    } else {
      shareText(describePaymentRequest(squad.name, details, request));
    }
  };
}
