import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePendingActions } from '@data/actions/hooks';
import { useSessionManager } from '@data/session/context';
import { ActionRow, ConfirmSheet } from '@ui/shared/components';

export function SignOutRow(): ReactNode {
  const { t } = useTranslation();
  const { signOut } = useSessionManager();
  const unsentCount = usePendingActions().length;
  const [isConfirming, setIsConfirming] = useState(false);
  // The queue can empty while the sheet is open, which makes its warning untrue.
  if (isConfirming && unsentCount === 0) {
    setIsConfirming(false);
  }

  return (
    <>
      <ActionRow
        icon="logout"
        label={t('profile.signOut.action')}
        onPress={unsentCount > 0 ? () => setIsConfirming(true) : signOut}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        isDestructive
        icon="sync-alert"
        title={t('profile.signOut.title', { count: unsentCount })}
        message={t('profile.signOut.message', { count: unsentCount })}
        confirmLabel={t('profile.signOut.confirm')}
        cancelLabel={t('profile.signOut.cancel')}
        onConfirm={signOut}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
