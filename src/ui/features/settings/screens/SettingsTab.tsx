import type { ReactNode } from 'react';

import { useCurrentSquad } from '@ui/features/squad/SquadContext';
import { ScreenScrollView } from '@ui/shared/components';

import { PaymentDetailsSection } from '../components/PaymentDetailsSection';
import { PlayerSettings } from '../components/PlayerSettings';
import { ScheduleEditor } from '../components/ScheduleEditor';
import { SquadActionsSection } from '../components/SquadActionsSection';

export function SettingsTab(): ReactNode {
  const squad = useCurrentSquad();
  return (
    <ScreenScrollView>
      {squad.role === 'organiser' ? (
        <>
          <PaymentDetailsSection squad={squad} />
          <ScheduleEditor squad={squad} />
          <SquadActionsSection squad={squad} />
        </>
      ) : (
        <PlayerSettings squad={squad} />
      )}
    </ScreenScrollView>
  );
}
