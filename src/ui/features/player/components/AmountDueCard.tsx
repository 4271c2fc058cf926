import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Fixture } from '@domain/contracts';
import { formatDecimalPounds } from '@domain/money';
import { getRemainderPence } from '@domain/playerStatus';
import { CardList, Column, Icon, PaymentBadge, Row, Text, Touchable } from '@ui/shared/components';
import { useCopyText } from '@ui/shared/hooks/useCopyText';
import { heights, spacing } from '@ui/shared/theme';

import type { PlayerPayment } from '../describePlayerPayment';
import { PaymentInstructionsPanel } from './PaymentInstructionsPanel';

type AmountDueCardProps = { fixture: Fixture; payment: PlayerPayment };

export function AmountDueCard({ fixture, payment }: AmountDueCardProps): ReactNode {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const { status, attendee, title, message } = payment;
  const decimalAmount = formatDecimalPounds(getRemainderPence(fixture, attendee));

  return (
    <CardList>
      <Column style={styles.header}>
        <Text variant="caption" color="textSecondary">
          {message}
        </Text>
        <Row justify="space-between">
          <Touchable
            label={t('player.details.amount.copy', { value: title })}
            onPress={() => copyText(t('player.details.amount.label'), decimalAmount)}
            style={styles.amount}
          >
            <Text variant="title" isTabular>
              {title}
            </Text>
            <Icon name="content-copy" size={18} color="primary" />
          </Touchable>
          {status !== 'payableInAdvance' && <PaymentBadge attendee={attendee} />}
        </Row>
      </Column>
      <PaymentInstructionsPanel fixture={fixture} />
    </CardList>
  );
}

const styles = StyleSheet.create({
  header: { padding: 14, paddingBottom: spacing.xs },
  amount: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: heights.touchTarget,
    marginTop: -spacing.xs,
  },
});
