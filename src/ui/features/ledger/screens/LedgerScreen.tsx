import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLedger } from '@data/queries/ledger';
import type { Fixture } from '@domain/contracts';
import { FixtureHero, getFixtureHeaderStyle } from '@ui/features/fixture/components/FixtureHero';
import { QueryFallback, Screen, ScreenScrollView } from '@ui/shared/components';

import { ActiveLedger } from '../components/ActiveLedger';
import { CancelledLedger } from '../components/cancellation/CancelledLedger';
import { FixtureMenu } from '../components/FixtureMenu';
import { LedgerSkeleton } from '../components/LedgerSkeleton';
import { AttendeeSheets } from '../components/sheet/AttendeeSheets';

export function LedgerScreen({ fixture }: { fixture: Fixture }): ReactNode {
  const { t } = useTranslation();
  const ledgerQuery = useLedger(fixture);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [selectedAttendeeId, setSelectedAttendeeId] = useState<string | null>(null);
  const ledger = ledgerQuery.data;
  const screenProps = { title: fixture.squadName, headerStyle: getFixtureHeaderStyle(fixture) };

  if (!ledger) {
    return (
      <Screen {...screenProps}>
        <ScreenScrollView hero={<FixtureHero fixture={fixture} />}>
          <QueryFallback queries={[ledgerQuery]}>
            <LedgerSkeleton />
          </QueryFallback>
        </ScreenScrollView>
      </Screen>
    );
  }

  const LedgerContent = fixture.status === 'cancelled' ? CancelledLedger : ActiveLedger;
  return (
    <Screen
      {...screenProps}
      action={{
        icon: 'dots-horizontal',
        label: t('ledger.menu.title'),
        onPress: () => setIsMenuOpen(true),
      }}
    >
      <LedgerContent fixture={fixture} ledger={ledger} onSelectAttendee={setSelectedAttendeeId} />
      <AttendeeSheets
        fixture={fixture}
        attendee={ledger.attendees.find(({ id }) => id === selectedAttendeeId)}
        onClose={() => setSelectedAttendeeId(null)}
      />
      <FixtureMenu
        fixture={fixture}
        attendees={ledger.attendees}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
      />
    </Screen>
  );
}
