import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { PaymentDetailsInput } from '@domain/contracts';
import { formatInGroupsOfFour, formatSortCode } from '@domain/grouping';
import { Column, HeroCard, Icon, Row, SyncBadge, Text } from '@ui/shared/components';

type PaymentDetailsCardProps = { details: PaymentDetailsInput; sport: string; isUnsynced: boolean };

export function PaymentDetailsCard({
  details,
  sport,
  isUnsynced,
}: PaymentDetailsCardProps): ReactNode {
  const { t } = useTranslation();
  const { accountName, sortCode, accountNumber, iban, paymentLinkUrl, referenceHint } = details;
  const fields = [
    { label: t('settings.payment.sortCode'), value: sortCode && formatSortCode(sortCode) },
    { label: t('settings.payment.accountNumber'), value: accountNumber },
    { label: t('settings.payment.iban'), value: iban && formatInGroupsOfFour(iban) },
    { label: t('settings.payment.referenceHint'), value: referenceHint },
  ].filter(({ value }) => value);

  return (
    <HeroCard sport={sport}>
      <Row justify="space-between">
        <Text variant="heading" color="onHeader">
          {accountName}
        </Text>
        <Icon
          name={accountNumber || iban ? 'bank-outline' : 'wallet-outline'}
          size={26}
          color="onHeaderSecondary"
        />
      </Row>
      {fields.length > 0 && (
        <Row canWrap gap="md">
          {fields.map(({ label, value }) => (
            <Column key={label} accessible style={styles.field}>
              <Text variant="caption" color="onHeaderSecondary">
                {label}
              </Text>
              <Text variant="label" color="onHeader" isTabular>
                {value}
              </Text>
            </Column>
          ))}
        </Row>
      )}
      {paymentLinkUrl ? (
        <Row>
          <Icon name="link-variant" size={16} color="onHeaderSecondary" />
          <Text variant="caption" color="onHeaderSecondary" numberOfLines={1}>
            {paymentLinkUrl.replace(/^https:\/\//, '')}
          </Text>
        </Row>
      ) : null}
      {isUnsynced && (
        <Row>
          <SyncBadge />
        </Row>
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, maxWidth: '100%' },
});
