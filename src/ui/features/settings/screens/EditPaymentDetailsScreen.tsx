import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@ui/app/navigation/types';
import { Column, QueryFallback, Screen, ScreenScrollView, Skeleton } from '@ui/shared/components';
import { heights } from '@ui/shared/theme';

import { PaymentDetailsForm } from '../components/PaymentDetailsForm';
import { useLatestPaymentDetails } from '../hooks/useLatestPaymentDetails';

const SKELETON_FIELD_COUNT = 5;

export function EditPaymentDetailsScreen({ route }: ScreenProps<'EditPaymentDetails'>): ReactNode {
  const { t } = useTranslation();
  const { squadId } = route.params;
  const detailsQuery = useLatestPaymentDetails(squadId);

  if (detailsQuery.data !== undefined) {
    return <PaymentDetailsForm squadId={squadId} details={detailsQuery.data} />;
  }
  return (
    <Screen title={t('settings.payment.title')} backButton="close">
      <ScreenScrollView>
        <QueryFallback queries={[detailsQuery]}>
          {Array.from({ length: SKELETON_FIELD_COUNT }, (_, index) => (
            <Column key={index} gap="sm">
              <Skeleton width="30%" height={14} />
              <Skeleton height={heights.input} radius="input" />
            </Column>
          ))}
        </QueryFallback>
      </ScreenScrollView>
    </Screen>
  );
}
