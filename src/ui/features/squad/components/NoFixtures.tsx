import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getFirstName } from '@domain/names';
import { listSetupSteps } from '@domain/squadSetup';
import { EmptyState, ScreenScrollView } from '@ui/shared/components';

import { useCurrentSquad } from '../SquadContext';
import { NewSquadSetup } from './NewSquadSetup';

export function NoFixtures(): ReactNode {
  const { t } = useTranslation();
  const squad = useCurrentSquad();
  return (
    <ScreenScrollView>
      {squad.role === 'organiser' ? (
        <NewSquadSetup steps={listSetupSteps(squad, false)} />
      ) : (
        <EmptyState
          icon="calendar-blank-outline"
          title={t('squad.emptyTitle')}
          message={t('squad.emptyMessage', { name: getFirstName(squad.organiserName) })}
        />
      )}
    </ScreenScrollView>
  );
}
