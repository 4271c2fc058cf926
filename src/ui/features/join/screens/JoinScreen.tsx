import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@ui/app/navigation/types';
import { Screen } from '@ui/shared/components';

import { JoinForm } from '../components/JoinForm';

export function JoinScreen({ navigation, route }: ScreenProps<'Join'>): ReactNode {
  const { t } = useTranslation();
  const linkCode = route.params?.code ?? '';
  return (
    <Screen title={t('join.title')} backButton="close">
      {/* The key resets the form when another invite link opens on this screen. */}
      <JoinForm
        key={linkCode}
        initialText={linkCode}
        onOpenSquad={squadId => navigation.replace('Squad', { squadId, screen: 'Fixtures' })}
      />
    </Screen>
  );
}
