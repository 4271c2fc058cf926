import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSquads } from '@data/queries/squads';
import { hasAnsweredPushPrompt, markPushPromptAnswered } from '@data/storage/pushPrompt';
import { usePlatform } from '@platform/context';
import { ConfirmSheet } from '@ui/shared/components';

import { usePushPermission } from '../hooks/usePushPermission';

/** Gives the reason for the system's permission prompt, once, as soon as the user has a squad. */
export function PushPermissionSheet(): ReactNode {
  const { t } = useTranslation();
  const { database } = usePlatform();
  const { data: squads = [] } = useSquads();
  const { permission, requestPermission } = usePushPermission();
  const [isAnswered, setIsAnswered] = useState<boolean>();

  useEffect(() => {
    hasAnsweredPushPrompt(database).then(setIsAnswered);
  }, [database]);

  function closeSheet(): void {
    setIsAnswered(true);
    markPushPromptAnswered(database);
  }

  function showSystemPrompt(): void {
    closeSheet();
    requestPermission();
  }

  return (
    <ConfirmSheet
      isOpen={isAnswered === false && permission === 'undetermined' && squads.length > 0}
      icon="bell-ring-outline"
      title={t('notifications.permission.title')}
      message={t('notifications.permission.message')}
      confirmLabel={t('notifications.permission.allow')}
      onConfirm={showSystemPrompt}
      onClose={closeSheet}
    />
  );
}
