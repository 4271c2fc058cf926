import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useInvite, useRegenerateInvite } from '@data/queries/squadInvite';
import type { Squad } from '@domain/contracts';
import {
  CentredHeading,
  ConfirmSheet,
  QueryFallback,
  Sheet,
  useShowToast,
} from '@ui/shared/components';

import { InviteDetails, InviteSkeleton } from './InviteDetails';

type InviteSheetProps = { squad: Squad; isOpen: boolean; onClose: () => void };

/** For the organiser only. It loads the invite while closed, so that it also opens offline. */
export function InviteSheet({ squad, isOpen, onClose }: InviteSheetProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const inviteQuery = useInvite(squad.id);
  const regeneration = useRegenerateInvite(squad.id);
  const [isConfirming, setIsConfirming] = useState(false);

  function closeConfirmation(): void {
    setIsConfirming(false);
    regeneration.reset();
  }

  function handleRegenerated(): void {
    closeConfirmation();
    showToast({ message: t('members.regenerate.done') });
  }

  return (
    <>
      <Sheet isOpen={isOpen && !isConfirming} label={t('members.invite.title')} onClose={onClose}>
        <CentredHeading title={t('members.invite.title')} message={t('members.invite.message')} />
        {inviteQuery.data ? (
          <InviteDetails
            invite={inviteQuery.data}
            squadName={squad.name}
            onRegenerate={() => setIsConfirming(true)}
          />
        ) : (
          <QueryFallback queries={[inviteQuery]}>
            <InviteSkeleton />
          </QueryFallback>
        )}
      </Sheet>
      <ConfirmSheet
        isOpen={isOpen && isConfirming}
        icon="refresh"
        title={t('members.regenerate.title')}
        message={t('members.regenerate.message')}
        confirmLabel={t('members.regenerate.action')}
        isBusy={regeneration.isPending}
        error={regeneration.error}
        onConfirm={() => regeneration.mutate(undefined, { onSuccess: handleRegenerated })}
        onClose={closeConfirmation}
      />
    </>
  );
}
