import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SetupStep } from '@domain/squadSetup';
import { CardList, type IconName, IconTile, ListRow } from '@ui/shared/components';

import { useCurrentSquad, useOpenInviteSheet } from '../SquadContext';

type StepControl = { icon: IconName; onPress: () => void };

export function SetupChecklist({ steps }: { steps: SetupStep[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const squadId = useCurrentSquad().id;
  const openInviteSheet = useOpenInviteSheet();
  const controls: Record<SetupStep['name'], StepControl> = {
    paymentDetails: {
      icon: 'bank-outline',
      onPress: () => navigation.navigate('EditPaymentDetails', { squadId }),
    },
    players: { icon: 'account-plus-outline', onPress: openInviteSheet },
    fixture: {
      icon: 'calendar-plus',
      onPress: () => navigation.navigate('CreateFixture', { squadId }),
    },
  };
  return (
    <CardList>
      {steps.map(({ name, isDone }) => (
        <ListRow
          key={name}
          title={t(`squad.setup.${name}.title`)}
          subtitle={t(isDone ? 'squad.setup.done' : `squad.setup.${name}.hint`)}
          leading={
            isDone ? (
              <IconTile icon="check-bold" tone="accent" />
            ) : (
              <IconTile icon={controls[name].icon} />
            )
          }
          hasChevron
          onPress={controls[name].onPress}
        />
      ))}
    </CardList>
  );
}
