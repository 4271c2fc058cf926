import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SetupStep } from '@domain/squadSetup';
import { Column, HeroCard, IconTile, Notice, PaymentBar, Text } from '@ui/shared/components';
import { getSportStyle } from '@ui/shared/theme/sports';

import { useCurrentSquad } from '../SquadContext';
import { SetupChecklist } from './SetupChecklist';

export function NewSquadSetup({ steps }: { steps: SetupStep[] }): ReactNode {
  const { t } = useTranslation();
  const { sport } = useCurrentSquad();
  const doneCount = steps.filter(step => step.isDone).length;
  return (
    <>
      <HeroCard sport={sport}>
        <IconTile icon={getSportStyle(sport).icon} tone="accent" size={52} />
        <Column gap="xs">
          <Text variant="title" role="heading" color="onHeader">
            {t('squad.setup.title')}
          </Text>
          <Text color="onHeaderSecondary">
            {t('squad.setup.progress', { doneCount, stepCount: steps.length })}
          </Text>
        </Column>
        <PaymentBar
          counts={{ paidCount: doneCount, claimedCount: 0, unpaidCount: steps.length - doneCount }}
          background="header"
        />
      </HeroCard>
      <SetupChecklist steps={steps} />
      <Notice icon="shield-check-outline" message={t('squad.setup.note')} />
    </>
  );
}
