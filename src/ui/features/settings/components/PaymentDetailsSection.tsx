import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Squad } from '@domain/contracts';
import {
  Button,
  Card,
  Column,
  IconTile,
  QueryFallback,
  Row,
  Section,
  Skeleton,
  Text,
  TextButton,
} from '@ui/shared/components';

import { useLatestPaymentDetails } from '../hooks/useLatestPaymentDetails';
import { PaymentDetailsCard } from './PaymentDetailsCard';
import { PrivacyNote } from './PrivacyNote';

function MissingDetailsCard({ onAdd }: { onAdd: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Row gap="md">
        <IconTile icon="bank-outline" />
        <Column isFlexible>
          <Text variant="label">{t('settings.payment.emptyTitle')}</Text>
          <Text variant="caption" color="textSecondary">
            {t('settings.payment.emptyMessage')}
          </Text>
        </Column>
      </Row>
      <Button label={t('settings.payment.add')} icon="plus" onPress={onAdd} />
    </Card>
  );
}

export function PaymentDetailsSection({ squad }: { squad: Squad }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const detailsQuery = useLatestPaymentDetails(squad.id);
  const details = detailsQuery.data;

  function openForm(): void {
    navigation.navigate('EditPaymentDetails', { squadId: squad.id });
  }

  return (
    <Section
      title={t('settings.payment.title')}
      trailing={
        details && (
          <TextButton
            label={t('settings.payment.edit')}
            accessibilityLabel={t('settings.payment.editLabel')}
            onPress={openForm}
          />
        )
      }
    >
      {details === undefined && (
        <QueryFallback queries={[detailsQuery]}>
          <Skeleton height={140} />
        </QueryFallback>
      )}
      {details === null && <MissingDetailsCard onAdd={openForm} />}
      {details && (
        <PaymentDetailsCard
          details={details}
          sport={squad.sport}
          isUnsynced={detailsQuery.isUnsynced}
        />
      )}
      <PrivacyNote />
    </Section>
  );
}
