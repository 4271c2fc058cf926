import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RepeatedFixture } from '@domain/fixtureList';
import { ActionRow, CardList, ConfirmSheet } from '@ui/shared/components';
import { formatDate } from '@ui/shared/format/dates';

import { useRepeatFixture } from '../hooks/useRepeatFixture';
import { useCurrentSquad } from '../SquadContext';
import { NewFixtureRow } from './NewFixtureRow';

export function RepeatFixtureRow({ fixture }: { fixture: RepeatedFixture }): ReactNode {
  const { t } = useTranslation();
  const squad = useCurrentSquad();
  const { draft, isSaving, error, openDraft, closeDraft, saveDraft } = useRepeatFixture(squad.id);
  return (
    <>
      <ActionRow
        icon="repeat"
        variant="primary"
        label={t('squad.repeat.title')}
        value={formatDate(fixture.kickoffAt)}
        onPress={() => openDraft(fixture)}
      />
      <ConfirmSheet
        isOpen={draft !== null}
        icon="repeat"
        title={t('squad.repeat.title')}
        message={t('squad.repeat.message', { count: squad.memberCount - 1 })}
        confirmLabel={t('squad.repeat.confirm')}
        isBusy={isSaving}
        error={error}
        onConfirm={saveDraft}
        onClose={closeDraft}
      >
        <CardList>{draft && <NewFixtureRow fixture={draft} />}</CardList>
      </ConfirmSheet>
    </>
  );
}
