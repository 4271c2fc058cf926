import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Squad } from '@domain/contracts';
import { Column, Icon, IconTile, Row, Text, Touchable } from '@ui/shared/components';
import { getSportStyle } from '@ui/shared/theme/sports';

export function SquadTitle({ squad }: { squad: Squad }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const subtitle = t('home.sportAndMembers', { sport: squad.sport, count: squad.memberCount });
  return (
    <Touchable
      label={`${squad.name}, ${subtitle}`}
      onPress={() => navigation.navigate('Squad', { squadId: squad.id, screen: 'Fixtures' })}
    >
      <Row gap="md">
        <IconTile icon={getSportStyle(squad.sport).icon} tone="onHeader" />
        <Column isFlexible>
          <Text variant="heading" color="onHeader" numberOfLines={2}>
            {squad.name}
          </Text>
          <Text variant="caption" color="onHeaderSecondary" numberOfLines={2}>
            {subtitle}
          </Text>
        </Column>
        <Icon name="chevron-right" color="onHeaderSecondary" />
      </Row>
    </Touchable>
  );
}
