import { t } from 'i18next';
import { type ReactNode, useEffect } from 'react';

import { useActionQueue } from '@data/actions/hooks';
import type { Action } from '@data/actions/types';
import { useStoreState } from '@data/store';
import {
  Button,
  CardList,
  CentredHeading,
  ConfirmSheet,
  IconTile,
  ListRow,
  Sheet,
  useShowToast,
} from '@ui/shared/components';
import { describeError } from '@ui/shared/format/errors';

function getSubjectName(action: Action): string | undefined {
  if (action.type === 'createSquad') {
    return action.squad.name;
  }
  if (action.type === 'createFixture') {
    return action.fixture.venueName;
  }
  return 'attendeeName' in action ? action.attendeeName : undefined;
}

function describeAction(action: Action): string {
  return t(`sync.actions.${action.type}`, { name: getSubjectName(action) });
}

/** Reports the actions that the queue dropped, and offers to discard one that blocks it. */
export function SyncProblemSheets(): ReactNode {
  const actionQueue = useActionQueue();
  const droppedActions = useStoreState(actionQueue.droppedActions);
  const blockingAction = useStoreState(actionQueue.blockingAction);
  const droppedTitle = t('sync.droppedTitle', { count: droppedActions.length });
  const showToast = useShowToast();

  // The current toast may confirm an action that has since been dropped.
  useEffect(() => {
    if (droppedActions.length > 0) {
      showToast(null);
    }
  }, [droppedActions, showToast]);

  function clearDroppedActions(): void {
    actionQueue.droppedActions.setState([]);
  }

  async function discardBlockingAction(): Promise<void> {
    if (blockingAction) {
      await actionQueue.removeAction(blockingAction.id);
      await actionQueue.sendPendingActions();
    }
  }

  return (
    <>
      <Sheet isOpen={droppedActions.length > 0} label={droppedTitle} onClose={clearDroppedActions}>
        <CentredHeading title={droppedTitle} />
        <CardList>
          {droppedActions.map(({ id, action, reason }) => (
            <ListRow
              key={id}
              leading={<IconTile icon="sync-alert" tone="warning" />}
              title={describeAction(action)}
              subtitle={reason === 'expired' ? t('sync.expired') : describeError(reason)}
            />
          ))}
        </CardList>
        <Button label={t('sync.acknowledge')} onPress={clearDroppedActions} />
      </Sheet>
      <ConfirmSheet
        isOpen={blockingAction !== null}
        isDestructive
        icon="sync-alert"
        title={t('sync.blockedTitle')}
        message={t('sync.blockedMessage', {
          change: blockingAction ? describeAction(blockingAction.action) : '',
        })}
        confirmLabel={t('sync.discard')}
        cancelLabel={t('sync.keepTrying')}
        onConfirm={discardBlockingAction}
        onClose={() => actionQueue.blockingAction.setState(null)}
      />
    </>
  );
}
