import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAddToCalendar } from '@ui/features/venue/hooks/useAddToCalendar';
import { ActionRow, CardList, CentredHeading, Sheet } from '@ui/shared/components';
import { formatDateTime } from '@ui/shared/format/dates';

import type { FixtureSheetProps } from '../types';
import { CancelFixtureSheet } from './cancellation/CancelFixtureSheet';
import { RemovedPlayers } from './RemovedPlayers';

export function FixtureMenu({ fixture, attendees, isOpen, onClose }: FixtureSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const addToCalendar = useAddToCalendar(fixture);
  const [isCancelSheetOpen, setIsCancelSheetOpen] = useState(false);
  const isCancelled = fixture.status === 'cancelled';
  const routeParams = { fixtureId: fixture.id };

  function closeAndRun(handler: () => void): void {
    onClose();
    handler();
  }

  return (
    <>
      <Sheet isOpen={isOpen} label={t('ledger.menu.title')} onClose={onClose}>
        <CentredHeading title={formatDateTime(fixture.kickoffAt)} message={fixture.venueName} />
        {!isCancelled && <RemovedPlayers fixture={fixture} onRestore={onClose} />}
        <CardList>
          {!isCancelled && (
            <ActionRow
              icon="pencil-outline"
              label={t('ledger.menu.edit')}
              trailingIcon="chevron-right"
              onPress={() => closeAndRun(() => navigation.navigate('EditFixture', routeParams))}
            />
          )}
          {fixture.status === 'scheduled' && (
            <ActionRow
              icon="calendar-plus"
              label={t('ledger.menu.addToCalendar')}
              onPress={() => closeAndRun(addToCalendar)}
            />
          )}
          <ActionRow
            icon="bell-outline"
            label={t('ledger.remindAll.log')}
            trailingIcon="chevron-right"
            onPress={() => closeAndRun(() => navigation.navigate('ReminderLog', routeParams))}
          />
        </CardList>
        {!isCancelled && (
          <CardList>
            <ActionRow
              icon="calendar-remove"
              label={t('ledger.menu.cancel')}
              variant="destructive"
              onPress={() => closeAndRun(() => setIsCancelSheetOpen(true))}
            />
          </CardList>
        )}
      </Sheet>
      <CancelFixtureSheet
        fixture={fixture}
        attendees={attendees}
        isOpen={isCancelSheetOpen}
        onClose={() => setIsCancelSheetOpen(false)}
      />
    </>
  );
}
