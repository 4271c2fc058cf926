import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFixtureList } from '@data/queries/fixtures';
import { useDeleteSquad } from '@data/queries/squadAccess';
import type { FixtureSummary, Squad } from '@domain/contracts';
import { formatPence } from '@domain/money';
import { CardList, ConfirmSheet, DateTile, ListRow, Notice } from '@ui/shared/components';
import { formatWeekdayTime } from '@ui/shared/format/dates';
import { useCurrentTime } from '@ui/shared/hooks/useCurrentTime';

import { useReturnHome } from '../hooks/useReturnHome';

type SheetControls = { isOpen: boolean; onClose: () => void };

function DeletionBlockedSheet({
  fixture,
  isOpen,
  onClose,
}: SheetControls & { fixture: FixtureSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useCurrentTime();

  function openFixture(): void {
    onClose();
    navigation.navigate('Fixture', { fixtureId: fixture.id });
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      icon="calendar-clock-outline"
      title={t('settings.delete.blockedTitle')}
      message={t('settings.delete.blockedMessage')}
      confirmLabel={t('settings.delete.openFixture')}
      onConfirm={openFixture}
      onClose={onClose}
    >
      <CardList>
        <ListRow
          leading={<DateTile timestamp={fixture.kickoffAt} isUpcoming />}
          title={formatWeekdayTime(fixture.kickoffAt, now)}
          subtitle={fixture.venueName}
        />
      </CardList>
    </ConfirmSheet>
  );
}

function ConfirmDeletionSheet({
  squad,
  isOpen,
  onClose,
}: SheetControls & { squad: Squad }): ReactNode {
  const { t } = useTranslation();
  const returnHome = useReturnHome(t('settings.delete.done', { name: squad.name }));
  const deletion = useDeleteSquad(squad.id, returnHome);

  function closeSheet(): void {
    onClose();
    deletion.reset();
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      isDestructive
      icon="trash-can-outline"
      title={t('settings.delete.title', { name: squad.name })}
      message={t('settings.delete.message', { count: squad.memberCount })}
      confirmLabel={t('settings.delete.action')}
      isBusy={deletion.isPending}
      error={deletion.error}
      onConfirm={() => deletion.mutate()}
      onClose={closeSheet}
    >
      {squad.owedPence > 0 && (
        <Notice
          icon="cash-clock"
          tone="warning"
          message={t('settings.delete.owed', { amount: formatPence(squad.owedPence) })}
        />
      )}
    </ConfirmSheet>
  );
}

/** Confirms the deletion, or shows the upcoming fixture that prevents it. */
export function DeleteSquadSheet({
  squad,
  ...controls
}: SheetControls & { squad: Squad }): ReactNode {
  const now = useCurrentTime();
  const { data: fixtures = [] } = useFixtureList(squad.id);
  const upcomingFixture = fixtures
    .filter(({ status, kickoffAt }) => status !== 'cancelled' && kickoffAt > now)
    .at(-1);

  return upcomingFixture ? (
    <DeletionBlockedSheet fixture={upcomingFixture} {...controls} />
  ) : (
    <ConfirmDeletionSheet squad={squad} {...controls} />
  );
}
