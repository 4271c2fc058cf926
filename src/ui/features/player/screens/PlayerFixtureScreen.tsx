import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePaymentInstructionsCleanup } from '@data/queries/revokedPaymentInstructions';
import type { Fixture } from '@domain/contracts';
import { getReplyRestriction, type PlayerPaymentStatus } from '@domain/playerStatus';
import { FixtureHero, getFixtureHeaderStyle } from '@ui/features/fixture/components/FixtureHero';
import { FixtureNotes } from '@ui/features/fixture/components/FixtureNotes';
import { VenueCard } from '@ui/features/venue/components/VenueCard';
import { useAddToCalendar } from '@ui/features/venue/hooks/useAddToCalendar';
import { type IconButtonProps, Screen, ScreenScrollView } from '@ui/shared/components';
import { useCurrentTime } from '@ui/shared/hooks/useCurrentTime';

import { AmountDueCard } from '../components/AmountDueCard';
import { AvailabilityCard } from '../components/AvailabilityCard';
import { ClaimFooter } from '../components/ClaimFooter';
import { PaymentSummaryCard } from '../components/PaymentSummaryCard';
import { ReplyRestrictionCard } from '../components/ReplyRestrictionCard';
import { describePlayerPayment } from '../describePlayerPayment';

const AMOUNT_DUE_STATUSES: PlayerPaymentStatus[] = ['unpaid', 'underpaid', 'payableInAdvance'];

export function PlayerFixtureScreen({ fixture }: { fixture: Fixture }): ReactNode {
  const { t } = useTranslation();
  const now = useCurrentTime([fixture.kickoffAt]);
  const addToCalendar = useAddToCalendar(fixture);
  usePaymentInstructionsCleanup(fixture);

  const restriction = getReplyRestriction(fixture, now);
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
        {restriction && <ReplyRestrictionCard fixture={fixture} restriction={restriction} />}
        {!restriction && fixture.ownAttendee && (
          <AvailabilityCard fixture={fixture} attendee={fixture.ownAttendee} />
        )}
        {payment && <PaymentCard fixture={fixture} payment={payment} />}
        <FixtureNotes fixture={fixture} />
        <VenueCard fixture={fixture} />
      </ScreenScrollView>
      {payment && <ClaimFooter fixture={fixture} payment={payment} />}
    </Screen>
  );
}
