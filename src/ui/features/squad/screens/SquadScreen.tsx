import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { useSquad } from '@data/queries/squads';
import type { ScreenProps, SquadTabParams } from '@ui/app/navigation/types';
import { QueryFallback, Screen, ScreenScrollView } from '@ui/shared/components';

import { FixturesSkeleton } from '../components/FixturesSkeleton';
import { SquadTabBar } from '../components/SquadTabBar';
import { SquadContext } from '../SquadContext';
import { FixturesTab } from './FixturesTab';

const Tabs = createBottomTabNavigator<SquadTabParams>();

const TAB_OPTIONS = { headerShown: false };

function renderTabBar(props: BottomTabBarProps): ReactNode {
  return <SquadTabBar {...props} />;
}

export function SquadScreen({ route }: ScreenProps<'Squad'>): ReactNode {
  const squadQuery = useSquad(route.params.squadId);
  const squad = squadQuery.data;

  if (squad === undefined) {
    return (
      <Screen>
        <ScreenScrollView>
          <QueryFallback queries={[squadQuery]}>
            <FixturesSkeleton />
          </QueryFallback>
        </ScreenScrollView>
      </Screen>
    );
  }

  return (
    <Screen title={squad.name}>
      <SquadContext value={squad}>
        <Tabs.Navigator backBehavior="none" screenOptions={TAB_OPTIONS} tabBar={renderTabBar}>
          <Tabs.Screen name="Fixtures" component={FixturesTab} />
        </Tabs.Navigator>
      </SquadContext>
    </Screen>
  );
}
