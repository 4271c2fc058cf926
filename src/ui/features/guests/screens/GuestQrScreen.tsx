import type { ReactNode } from 'react';

import { useFixture } from '@data/queries/fixtures';
import { useLedger } from '@data/queries/ledger';
import type { Fixture } from '@domain/contracts';
import type { ScreenProps } from '@ui/app/navigation/types';
import { getFixtureHeaderStyle } from '@ui/features/fixture/components/FixtureHero';

import { GuestQrClosedCard } from '../components/GuestQrClosedCard';
import { GuestQrContent } from '../components/GuestQrContent';
import { GuestQrFallback } from '../components/GuestQrFallback';
import { GuestQrFrame } from '../components/GuestQrFrame';

function ScheduledGuestQr({ fixture }: { fixture: Fixture }): ReactNode {
  const ledgerQuery = useLedger(fixture);
  if (ledgerQuery.data === undefined) {
    return <GuestQrFallback query={ledgerQuery} />;
  }
  return (
    <GuestQrFrame headerStyle={getFixtureHeaderStyle(fixture)}>
      <GuestQrContent fixture={fixture} guestUrl={ledgerQuery.data.guestUrl} />
    </GuestQrFrame>
  );
}

export function GuestQrScreen({ route, navigation }: ScreenProps<'GuestQr'>): ReactNode {
  const { fixtureId } = route.params;
  const fixtureQuery = useFixture(fixtureId);
  const fixture = fixtureQuery.data;

  if (fixture === undefined) {
    return <GuestQrFallback query={fixtureQuery} />;
  }
  if (fixture.status === 'scheduled') {
    return <ScheduledGuestQr fixture={fixture} />;
  }
  return (
    <GuestQrFrame headerStyle={getFixtureHeaderStyle(fixture)}>
      <GuestQrClosedCard
        status={fixture.status}
        onBack={() => navigation.popTo('Fixture', { fixtureId })}
      />
    </GuestQrFrame>
  );
}
