import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePaymentHistory } from '@data/queries/ledger';
import type { PaymentEvent, PaymentState } from '@domain/contracts';
import { formatPence } from '@domain/money';
import {
  CardList,
  CentredHeading,
  type IconName,
  IconTile,
  ListRow,
  ListSkeleton,
  MessageCard,
  QueryFallback,
  Text,
} from '@ui/shared/components';
import { formatRelativeDateTime } from '@ui/shared/format/dates';
import { useCurrentTime } from '@ui/shared/hooks/useCurrentTime';
import type { Tone } from '@ui/shared/theme';

import { describePaymentEvent, joinDetails } from '../../describeAttendee';
import type { AttendeeProps } from '../../types';

const PAYMENT_ICONS: Record<PaymentState, { icon: IconName; tone: Tone }> = {
  unpaid: { icon: 'undo-variant', tone: 'neutral' },
  claimed: { icon: 'timer-sand', tone: 'warning' },
  paid: { icon: 'check', tone: 'success' },
  waived: { icon: 'cash-off', tone: 'neutral' },
};

function PaymentEventList({ events }: { events: PaymentEvent[] }): ReactNode {
  const { t } = useTranslation();
  const now = useCurrentTime();

  if (events.length === 0) {
    return (
      <MessageCard
        icon="history"
        title={t('ledger.history.emptyTitle')}
        message={t('ledger.history.emptyMessage')}
      />
    );
  }
  return (
    <CardList>
      {events.map(event => (
        <ListRow
          key={event.id}
          leading={<IconTile {...PAYMENT_ICONS[event.payment]} size={40} />}
          title={describePaymentEvent(event)}
          subtitle={joinDetails([event.actorName, formatRelativeDateTime(event.createdAt, now)])}
          trailing={
            event.amountPence !== null && (
              <Text variant="label" isTabular>
                {formatPence(event.amountPence)}
              </Text>
            )
          }
        />
      ))}
    </CardList>
  );
}

export function PaymentHistory({ fixture, attendee }: AttendeeProps): ReactNode {
  const { t } = useTranslation();
  const historyQuery = usePaymentHistory(fixture.id, attendee.id);
  return (
    <>
      <CentredHeading title={t('ledger.history.title')} message={attendee.name} />
      {historyQuery.data ? (
        <PaymentEventList events={historyQuery.data} />
      ) : (
        <QueryFallback queries={[historyQuery]}>
          <ListSkeleton rowCount={2} />
        </QueryFallback>
      )}
    </>
  );
}
