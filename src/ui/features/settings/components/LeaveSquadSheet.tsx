import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFixtureList } from '@data/queries/fixtures';
import { useLeaveSquad } from '@data/queries/squadAccess';
import type { Squad } from '@domain/contracts';
import { sumUpcomingOwedPence } from '@domain/members';
import { DebtNotice } from '@ui/features/members/components/DebtNotice';
import { ConfirmSheet } from '@ui/shared/components';
import { useCurrentTime } from '@ui/shared/hooks/useCurrentTime';

import { useReturnHome } from '../hooks/useReturnHome';

type LeaveSquadSheetProps = { squad: Squad; isOpen: boolean; onClose: () => void };

export function LeaveSquadSheet({ squad, isOpen, onClose }: LeaveSquadSheetProps): ReactNode {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const returnHome = useReturnHome(t('settings.leave.done', { name: squad.name }));
  const leaveMutation = useLeaveSquad(squad.id, returnHome);
  const { data: fixtures = [] } = useFixtureList(squad.id);
  const ownRows = fixtures.map(({ kickoffAt, ownAttendee }) => ({
    kickoffAt,
    owedPence: ownAttendee?.owedPence ?? 0,
  }));

  function closeSheet(): void {
    onClose();
    leaveMutation.reset();
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      isDestructive
      icon="exit-run"
      title={t('settings.leave.title', { name: squad.name })}
      message={t('settings.leave.message')}
      confirmLabel={t('settings.leave.action')}
      isBusy={leaveMutation.isPending}
      error={leaveMutation.error}
      onConfirm={() => leaveMutation.mutate()}
      onClose={closeSheet}
    >
      <DebtNotice
        debtor="self"
        owedPence={squad.owedPence}
        upcomingOwedPence={sumUpcomingOwedPence(ownRows, now)}
      />
    </ConfirmSheet>
  );
}
