import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { countPayments, type PaymentCounts, sumPence } from '@domain/ledger';
import { omitOwnAttendee } from '@domain/ledgerFilters';
import { formatPence } from '@domain/money';
import { AmountSummary, Card, Icon, Notice, PaymentBar, Row, Text } from '@ui/shared/components';
import { colors, radii } from '@ui/shared/theme';

import type { LedgerProps } from '../../types';

const LEGEND_ITEMS = [
  { countName: 'paidCount', backgroundColor: colors.successFill },
  { countName: 'claimedCount', backgroundColor: colors.warningFill },
  { countName: 'unpaidCount', backgroundColor: colors.outlineStrong },
] as const;

function PaymentLegend({ counts }: { counts: PaymentCounts }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row canWrap gap="md">
      {LEGEND_ITEMS.map(({ countName, backgroundColor }) => (
        <Row key={countName} gap="xs">
          <View style={[styles.dot, { backgroundColor }]} />
          <Text variant="caption" color="textSecondary">
            {t(`ledger.totals.${countName}`, { count: counts[countName] })}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

export function TotalsCard({ fixture, ledger: { totals, attendees } }: LedgerProps): ReactNode {
  const { t } = useTranslation();
  const counts = countPayments(fixture, attendees);
  const players = omitOwnAttendee(attendees, fixture);
  const refundDuePence = sumPence(players, player => player.refundDuePence);
  const isSettled = totals.expectedPence > 0 && attendees.every(({ owedPence }) => owedPence === 0);

  return (
    <Card>
      <AmountSummary
        amounts={[
          { label: t('ledger.totals.collected'), amountPence: totals.collectedPence },
          { label: t('ledger.totals.expected'), amountPence: totals.expectedPence },
          { label: t('ledger.totals.outstanding'), amountPence: totals.outstandingPence },
        ]}
      />
      <PaymentBar counts={counts} />
      {isSettled ? (
        <Row gap="xs">
          <Icon name="check-decagram" size={16} color="primary" />
          <Text variant="caption" color="primary">
            {t('ledger.totals.settled')}
          </Text>
        </Row>
      ) : (
        <PaymentLegend counts={counts} />
      )}
      {refundDuePence > 0 && (
        <Notice
          icon="cash-refund"
          tone="warning"
          message={t('ledger.totals.refundLine', {
            owed: formatPence(sumPence(players, player => player.owedPence)),
            refundDue: formatPence(refundDuePence),
          })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, marginRight: 2, borderRadius: radii.pill },
});
