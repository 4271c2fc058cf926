import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSquad } from '@data/queries/squads';
import type { ScreenProps, SquadTabParams } from '@ui/app/navigation/types';
import { InviteSheet } from '@ui/features/members/components/InviteSheet';
import { MembersTab } from '@ui/features/members/screens/MembersTab';
import { SettingsTab } from '@ui/features/settings/screens/SettingsTab';
import {
  type IconButtonProps,
  QueryFallback,
  Screen,
  ScreenScrollView,
} from '@ui/shared/components';

import { FixturesSkeleton } from '../components/FixturesSkeleton';
import { SquadTabBar } from '../components/SquadTabBar';
import { OpenInviteSheetContext, SquadContext } from '../SquadContext';
import { FixturesTab } from './FixturesTab';

const Tabs = createBottomTabNavigator<SquadTabParams>();

const TAB_OPTIONS = { headerShown: false };

function renderTabBar(props: BottomTabBarProps): ReactNode {
  return <SquadTabBar {...props} />;
}

export function SquadScreen({ route }: ScreenProps<'Squad'>): ReactNode {
  const { t } = useTranslation();
  const [isInviteSheetOpen, setIsInviteSheetOpen] = useState(false);
  const [focusedTab, setFocusedTab] = useState(route.params.screen);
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

  const isOrganiser = squad.role === 'organiser';
  const hasInviteAction = isOrganiser && focusedTab === 'Fixtures';
  const inviteAction: IconButtonProps = {
    icon: 'account-plus-outline',
    label: t('squad.invite'),
    onPress: () => setIsInviteSheetOpen(true),
  };
  return (
    <Screen title={squad.name} action={hasInviteAction ? inviteAction : undefined}>
      <SquadContext value={squad}>
        <OpenInviteSheetContext value={inviteAction.onPress}>
          <Tabs.Navigator
            backBehavior="none"
            screenOptions={TAB_OPTIONS}
            tabBar={renderTabBar}
            screenListeners={tab => ({ focus: () => setFocusedTab(tab.route.name) })}
          >
            <Tabs.Screen name="Fixtures" component={FixturesTab} />
            <Tabs.Screen name="Members" component={MembersTab} />
            <Tabs.Screen name="Settings" component={SettingsTab} />
          </Tabs.Navigator>
        </OpenInviteSheetContext>
      </SquadContext>
      {isOrganiser && (
        <InviteSheet
          squad={squad}
          isOpen={isInviteSheetOpen}
          onClose={() => setIsInviteSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
