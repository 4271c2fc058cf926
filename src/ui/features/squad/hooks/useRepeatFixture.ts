import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';

import { useActionQueue } from '@data/actions/hooks';
import type { NewFixture } from '@domain/contracts';
import type { RepeatedFixture } from '@domain/fixtureList';
import { usePlatform } from '@platform/context';
import { useShowToast } from '@ui/shared/components';
import { formatDate } from '@ui/shared/format/dates';

type RepeatFixtureState = {
  /** The fixture that awaits confirmation. Its id is fixed, so confirming twice creates one. */
  draft: NewFixture | null;
  isSaving: boolean;
  error: Error | null;
  openDraft: (fixture: RepeatedFixture) => void;
  closeDraft: () => void;
  saveDraft: () => Promise<void>;
};

export function useRepeatFixture(squadId: string): RepeatFixtureState {
  const { t } = useTranslation();
  const { haptics } = usePlatform();
  const actionQueue = useActionQueue();
  const showToast = useShowToast();
  const [draft, setDraft] = useState<NewFixture | null>(null);
  const [isSaving, setIsSaving] = useState(false);
  const [error, setError] = useState<Error | null>(null);

  function openDraft(fixture: RepeatedFixture): void {
    setError(null);
    setDraft({ ...fixture, id: generateUuid() });
  }

  async function saveDraft(): Promise<void> {
    if (draft === null) {
      return;
    }
    setIsSaving(true);
    const outcome = await actionQueue.submitAction({
      type: 'createFixture',
      squadId,
      fixture: draft,
    });
    setIsSaving(false);
    if (outcome.status === 'refused') {
      setError(outcome.error);
      return;
    }
    setDraft(null);
    haptics.playSuccess();
    const date = formatDate(draft.kickoffAt);
    showToast({ message: t(`squad.repeat.${outcome.status}`, { date }) });
  }

  return { draft, isSaving, error, openDraft, closeDraft: () => setDraft(null), saveDraft };
}
