import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Squad } from '@domain/contracts';

import { describeOrganiserBalance } from '../describeBalance';
import { FixtureShortcut } from './FixtureShortcut';
import { SquadCard } from './SquadCard';

export function OrganiserSquadCard({ squad }: { squad: Squad }): ReactNode {
  const { t } = useTranslation();
  const { nextFixture } = squad;
  const claimedCount = nextFixture?.ledgerSummary?.claimedCount ?? 0;
  return (
    <SquadCard squad={squad} balance={describeOrganiserBalance(squad.owedPence)}>
      {nextFixture && claimedCount > 0 && (
        <FixtureShortcut
          fixtureId={nextFixture.id}
          icon="cash-check"
          message={t('home.claims', { count: claimedCount })}
          actionLabel={t('home.review')}
        />
      )}
    </SquadCard>
  );
}
