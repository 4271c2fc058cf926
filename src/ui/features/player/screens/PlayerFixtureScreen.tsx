import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Fixture } from '@domain/contracts';
import type { PlayerPaymentStatus } from '@domain/playerStatus';
import { FixtureHero, getFixtureHeaderStyle } from '@ui/features/fixture/components/FixtureHero';
import { FixtureNotes } from '@ui/features/fixture/components/FixtureNotes';
import { VenueCard } from '@ui/features/venue/components/VenueCard';
import { useAddToCalendar } from '@ui/features/venue/hooks/useAddToCalendar';
import { type IconButtonProps, Screen, ScreenScrollView } from '@ui/shared/components';
import { useCurrentTime } from '@ui/shared/hooks/useCurrentTime';

import { AmountDueCard } from '../components/AmountDueCard';
import { ClaimFooter } from '../components/ClaimFooter';
import { OtherFixturesFooter } from '../components/OtherFixturesFooter';
import { PaymentSummaryCard } from '../components/PaymentSummaryCard';
import { ReplyCard } from '../components/ReplyCard';
import { describePlayerPayment } from '../describePlayerPayment';

const AMOUNT_DUE_STATUSES: PlayerPaymentStatus[] = ['unpaid', 'underpaid', 'payableInAdvance'];

export function PlayerFixtureScreen({ fixture }: { fixture: Fixture }): ReactNode {
  const { t } = useTranslation();
  const now = useCurrentTime([fixture.kickoffAt]);
  const addToCalendar = useAddToCalendar(fixture);

  const isCancelled = fixture.status === 'cancelled';
  const payment = describePlayerPayment(fixture, now);
  const PaymentCard =
    payment && AMOUNT_DUE_STATUSES.includes(payment.status) ? AmountDueCard : PaymentSummaryCard;
  const calendarAction: IconButtonProps = {
    icon: 'calendar-plus',
    label: t('venue.addToCalendar'),
    onPress: addToCalendar,
  };

  return (
    <Screen
      title={fixture.squadName}
      headerStyle={getFixtureHeaderStyle(fixture)}
      action={fixture.status === 'scheduled' ? calendarAction : undefined}
    >
      <ScreenScrollView hero={<FixtureHero fixture={fixture} />}>
        <ReplyCard fixture={fixture} now={now} />
        {payment && <PaymentCard fixture={fixture} payment={payment} />}
        <FixtureNotes fixture={fixture} />
        {!isCancelled && <VenueCard fixture={fixture} />}
      </ScreenScrollView>
      {payment && <ClaimFooter fixture={fixture} payment={payment} />}
      {isCancelled && <OtherFixturesFooter squadId={fixture.squadId} />}
    </Screen>
  );
}
