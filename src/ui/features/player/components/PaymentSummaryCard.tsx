import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Fixture } from '@domain/contracts';
import { isPayable, type PlayerPaymentStatus } from '@domain/playerStatus';
import {
  ActionRow,
  CardList,
  Column,
  type IconName,
  IconTile,
  PaymentBadge,
  Row,
  SyncBadge,
  Text,
} from '@ui/shared/components';
import { spacing, type Tone } from '@ui/shared/theme';

import type { PlayerPayment } from '../describePlayerPayment';
import { useIsActionUnsynced } from '../hooks/usePlayerActions';
import { PaymentInstructionsPanel } from './PaymentInstructionsPanel';

type Appearance = { icon: IconName; tone: Tone; hasBadge: boolean };

const CLAIM_APPEARANCE: Appearance = { icon: 'timer-sand', tone: 'warning', hasBadge: true };
const DEFAULT_APPEARANCE: Appearance = { icon: 'wallet-outline', tone: 'neutral', hasBadge: false };
const APPEARANCES: Partial<Record<PlayerPaymentStatus, Appearance>> = {
  claimed: CLAIM_APPEARANCE,
  claimedBelowFee: CLAIM_APPEARANCE,
  claimedWithoutCharge: CLAIM_APPEARANCE,
  paid: { icon: 'check-decagram', tone: 'success', hasBadge: true },
  refundDue: { icon: 'cash-refund', tone: 'warning', hasBadge: false },
  waived: { icon: 'gift-outline', tone: 'primary', hasBadge: true },
};

type PaymentSummaryCardProps = { fixture: Fixture; payment: PlayerPayment };

/** The payment state in one row, with the payment details collapsed below it. */
export function PaymentSummaryCard({ fixture, payment }: PaymentSummaryCardProps): ReactNode {
  const { t } = useTranslation();
  const { status, attendee, title, message } = payment;
  const [isExpanded, setIsExpanded] = useState(false);
  const isUnsynced = useIsActionUnsynced('claimPayment', attendee.id);
  const { icon, tone, hasBadge } = APPEARANCES[status] ?? DEFAULT_APPEARANCE;
  const hasDetails = isPayable(fixture);

  return (
    <CardList>
      <Row gap="md" style={styles.summary}>
        <IconTile icon={icon} tone={tone} />
        <Column isFlexible>
          <Row canWrap justify="space-between" gap="xs">
            <Text variant="label">{title}</Text>
            {isUnsynced ? <SyncBadge /> : hasBadge && <PaymentBadge attendee={attendee} />}
          </Row>
          <Text variant="caption" color="textSecondary">
            {message}
          </Text>
        </Column>
      </Row>
      {hasDetails && (
        <ActionRow
          icon="bank-outline"
          label={t(isExpanded ? 'player.details.hide' : 'player.details.show')}
          trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      {hasDetails && isExpanded && (
        // The prefilled link carries the whole fee, which only a premature claim leaves to send.
        <PaymentInstructionsPanel fixture={fixture} isLinkPrefilled={status === 'claimed'} />
      )}
    </CardList>
  );
}

const styles = StyleSheet.create({
  summary: { paddingVertical: spacing.md, paddingHorizontal: 14 },
});
