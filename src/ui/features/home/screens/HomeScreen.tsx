import type { ReactNode } from 'react';

import { useUnsyncedActions } from '@data/actions/hooks';
import { useNextFixturePrefetch } from '@data/queries/nextFixtures';
import { usePushTokenSync } from '@data/queries/pushToken';
import { useSquads } from '@data/queries/squads';
import { usePushPermission } from '@ui/features/notifications/hooks/usePushPermission';
import { QueryFallback, Screen, ScreenScrollView } from '@ui/shared/components';

import { AddSquadFooter, NoSquadsState } from '../components/AddSquadButtons';
import { HomeHeader } from '../components/HomeHeader';
import { SquadSections, SquadSectionsSkeleton } from '../components/SquadSections';

export function HomeScreen(): ReactNode {
  const squadsQuery = useSquads();
  const squads = squadsQuery.data ?? [];
  // A create whose response was lost is both queued and in `squads`.
  const unsyncedSquads = useUnsyncedActions()
    .flatMap(({ action }) => (action.type === 'createSquad' ? [action.squad] : []))
    .filter(newSquad => !squads.some(({ id }) => id === newSquad.id));
  const isLoaded = squadsQuery.data !== undefined;
  const hasSquads = squads.length + unsyncedSquads.length > 0;

  // Home stays mounted at the bottom of the signed-in stack, so these run on every screen.
  useNextFixturePrefetch(squads);
  usePushTokenSync(usePushPermission().permission);

  return (
    <Screen hasTopBar={false}>
      <HomeHeader />
      <ScreenScrollView>
        {hasSquads && <SquadSections squads={squads} unsyncedSquads={unsyncedSquads} />}
        {isLoaded && !hasSquads && <NoSquadsState />}
        {!isLoaded && (
          <QueryFallback queries={[squadsQuery]}>
            <SquadSectionsSkeleton />
          </QueryFallback>
        )}
      </ScreenScrollView>
      {hasSquads && <AddSquadFooter />}
    </Screen>
  );
}
