import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { NewSquad, Squad } from '@domain/contracts';
import { selectHeroSquad, sortByNextKickoff } from '@domain/home';
import { Column, ListSkeleton, Section, Skeleton } from '@ui/shared/components';

import { OrganiserHeroCard } from './OrganiserHeroCard';
import { OrganiserSquadCard } from './OrganiserSquadCard';
import { PlayerSquadCard } from './PlayerSquadCard';
import { UnsyncedSquadCard } from './SquadCard';

type SquadSectionsProps = { squads: Squad[]; unsyncedSquads: NewSquad[] };

export function SquadSections({ squads, unsyncedSquads }: SquadSectionsProps): ReactNode {
  const { t } = useTranslation();
  const sortedSquads = sortByNextKickoff(squads);
  const organisedSquads = sortedSquads.filter(({ role }) => role === 'organiser');
  const heroSquad = selectHeroSquad(organisedSquads);
  const otherOrganisedSquads = organisedSquads.filter(squad => squad !== heroSquad);
  const playedSquads = sortedSquads.filter(({ role }) => role === 'player');

  return (
    <Column gap="lg">
      {(heroSquad || unsyncedSquads.length > 0) && (
        <Section title={t('home.organisedSquads')}>
          {heroSquad && <OrganiserHeroCard squad={heroSquad} />}
          {otherOrganisedSquads.map(squad => (
            <OrganiserSquadCard key={squad.id} squad={squad} />
          ))}
          {unsyncedSquads.map(squad => (
            <UnsyncedSquadCard key={squad.id} squad={squad} />
          ))}
        </Section>
      )}
      {playedSquads.length > 0 && (
        <Section title={t('home.playedSquads')}>
          {playedSquads.map((squad, index) => (
            <PlayerSquadCard key={squad.id} squad={squad} isHero={!heroSquad && index === 0} />
          ))}
        </Section>
      )}
    </Column>
  );
}

export function SquadSectionsSkeleton(): ReactNode {
  return (
    <>
      <Skeleton width={110} height={28} />
      <Skeleton height={236} />
      <Skeleton width={90} height={28} />
      <ListSkeleton rowCount={2} />
    </>
  );
}
