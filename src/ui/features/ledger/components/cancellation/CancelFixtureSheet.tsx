import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useActionQueue } from '@data/actions/hooks';
import { omitOwnAttendee } from '@domain/ledgerFilters';
import { groupByRefundStatus } from '@domain/refunds';
import { ConfirmSheet, Notice } from '@ui/shared/components';

import { getFixtureTarget } from '../../actionTargets';
import { describeRefundGroup } from '../../describeAttendee';
import type { FixtureSheetProps } from '../../types';
import { REFUND_STATUS_ICONS } from './refundStatusIcons';

export function CancelFixtureSheet({
  fixture,
  attendees,
  isOpen,
  onClose,
}: FixtureSheetProps): ReactNode {
  const { t } = useTranslation();
  const actionQueue = useActionQueue();
  const players = omitOwnAttendee(attendees, fixture);
  const recipientCount = players.filter(player => player.canBeReminded && !player.isRemoved).length;
  const guestCount = players.filter(
    player => player.isGuest && player.availability !== 'out',
  ).length;
  const unsettledGroups = groupByRefundStatus(players).filter(({ status }) => status !== 'settled');

  function cancelFixture(): void {
    onClose();
    actionQueue.enqueueAction({ type: 'cancelFixture', ...getFixtureTarget(fixture) });
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      isDestructive
      icon="calendar-remove"
      title={t('ledger.cancel.title')}
      message={t('ledger.cancel.message', { count: recipientCount })}
      confirmLabel={t('ledger.menu.cancel')}
      cancelLabel={t('ledger.cancel.keep')}
      onConfirm={cancelFixture}
      onClose={onClose}
    >
      {unsettledGroups.map(group => (
        <Notice
          key={group.status}
          {...REFUND_STATUS_ICONS[group.status]}
          title={t(`ledger.cancelled.titles.${group.status}`)}
          message={describeRefundGroup(group)}
        />
      ))}
      {guestCount > 0 && (
        <Notice
          icon="account-alert-outline"
          tone="neutral"
          message={t('ledger.cancel.guests', { count: guestCount })}
        />
      )}
    </ConfirmSheet>
  );
}
