import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSquad } from '@data/queries/squads';
import type { Squad } from '@domain/contracts';
import type { ScreenProps } from '@ui/app/navigation/types';
import { QueryFallback, Screen, ScreenScrollView, Skeleton } from '@ui/shared/components';
import { useSubmitFormAction } from '@ui/shared/hooks/useSubmitFormAction';
import { heights } from '@ui/shared/theme';

import { SquadForm } from '../components/SquadForm';
import { type SquadFormOutput, useSquadForm } from '../hooks/useSquadForm';

function EditSquadForm({ squad, onSaved }: { squad: Squad; onSaved: () => void }): ReactNode {
  const { t } = useTranslation();
  const form = useSquadForm(squad);
  const submitFormAction = useSubmitFormAction(form);
  const { dirtyFields } = form.formState;

  async function updateSquad({ name, sport, defaultFeePence }: SquadFormOutput): Promise<void> {
    const changes = {
      ...(dirtyFields.name && { name }),
      ...(dirtyFields.sport && { sport }),
      ...(dirtyFields.defaultFeePence && { defaultFeePence }),
    };
    const status = await submitFormAction({ type: 'updateSquad', squadId: squad.id, changes });
    if (status !== 'refused') {
      onSaved();
    }
  }

  return <SquadForm title={t('squadForm.editTitle')} form={form} onSubmit={updateSquad} />;
}

export function EditSquadScreen({ route, navigation }: ScreenProps<'EditSquad'>): ReactNode {
  const { t } = useTranslation();
  const squadQuery = useSquad(route.params.squadId);

  if (squadQuery.data) {
    return <EditSquadForm squad={squadQuery.data} onSaved={navigation.goBack} />;
  }
  return (
    <Screen title={t('squadForm.editTitle')} backButton="close">
      <ScreenScrollView>
        <QueryFallback queries={[squadQuery]}>
          <Skeleton height={88} />
          <Skeleton height={heights.input} radius="input" />
          <Skeleton height={224} radius="input" />
          <Skeleton height={heights.input} radius="input" />
        </QueryFallback>
      </ScreenScrollView>
    </Screen>
  );
}
