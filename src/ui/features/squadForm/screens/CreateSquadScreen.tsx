import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';

import type { ScreenProps } from '@ui/app/navigation/types';
import { useSubmitFormAction } from '@ui/shared/hooks/useSubmitFormAction';

import { SquadForm } from '../components/SquadForm';
import { type SquadFormOutput, useSquadForm } from '../hooks/useSquadForm';

export function CreateSquadScreen({ navigation }: ScreenProps<'CreateSquad'>): ReactNode {
  const { t } = useTranslation();
  const form = useSquadForm();
  const submitFormAction = useSubmitFormAction(form);

  async function createSquad(values: SquadFormOutput): Promise<void> {
    const squad = { id: generateUuid(), ...values };
    const status = await submitFormAction({ type: 'createSquad', squad });
    if (status === 'sent') {
      navigation.replace('Squad', { squadId: squad.id, screen: 'Fixtures' });
    } else if (status === 'queued') {
      navigation.popTo('Home');
    }
  }

  return <SquadForm title={t('squadForm.createTitle')} form={form} onSubmit={createSquad} />;
}
