import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@ui/app/navigation/types';
import { Button, ScreenFooter } from '@ui/shared/components';

export function OtherFixturesFooter({ squadId }: { squadId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'Fixture'>['navigation']>();
  return (
    <ScreenFooter>
      <Button
        label={t('player.cancellation.seeOtherFixtures')}
        onPress={() => navigation.popTo('Squad', { squadId, screen: 'Fixtures' })}
      />
    </ScreenFooter>
  );
}
