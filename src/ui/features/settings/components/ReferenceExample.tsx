import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { previewReference } from '@domain/bankDetails';
import { Avatar, Card, Column, Row, Text } from '@ui/shared/components';

import type { PaymentDetailsValues } from '../paymentDetailsSchema';

export function ReferenceExample(): ReactNode {
  const { t } = useTranslation();
  const referenceHint = useWatch<PaymentDetailsValues, 'referenceHint'>({ name: 'referenceHint' });
  const name = t('settings.paymentForm.examplePayer');
  return (
    <Card accessible>
      <Text color="textSecondary">{t('settings.paymentForm.referenceExplanation')}</Text>
      <Row gap="md">
        <Avatar id={name} name={name} />
        <Column isFlexible>
          <Text variant="caption" color="textSecondary">
            {t('settings.paymentForm.example', { name })}
          </Text>
          <Text variant="heading" color="primary">
            {previewReference(referenceHint, t('settings.paymentForm.exampleSuffix'))}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
