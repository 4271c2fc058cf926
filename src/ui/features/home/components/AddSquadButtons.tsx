import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Row, ScreenFooter } from '@ui/shared/components';
import { useIsNarrowScreen } from '@ui/shared/hooks/useIsNarrowScreen';

export function AddSquadFooter(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasIcon = !useIsNarrowScreen();
  return (
    <ScreenFooter>
      <Row canWrap>
        <Button
          isFlexible
          label={t('home.joinSquad')}
          variant="secondary"
          onPress={() => navigation.navigate('Join')}
        />
        <Button
          isFlexible
          label={t('home.createSquad')}
          icon={hasIcon ? 'plus' : undefined}
          onPress={() => navigation.navigate('CreateSquad')}
        />
      </Row>
    </ScreenFooter>
  );
}

export function NoSquadsState(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState icon="plus-thick" title={t('home.emptyTitle')} message={t('home.emptyMessage')}>
      <Button
        label={t('home.createSquad')}
        icon="plus"
        onPress={() => navigation.navigate('CreateSquad')}
      />
      <Button
        label={t('home.joinSquad')}
        variant="secondary"
        onPress={() => navigation.navigate('Join')}
      />
    </EmptyState>
  );
}
