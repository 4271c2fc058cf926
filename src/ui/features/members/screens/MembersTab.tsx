import type { ReactNode } from 'react';

import { useMembers } from '@data/queries/members';
import { useCurrentSquad } from '@ui/features/squad/SquadContext';

import { MemberList } from '../components/MemberList';
import { MemberRow } from '../components/MemberRow';
import { MembersFallback } from '../components/MembersFallback';
import { MembersHeader } from '../components/MembersHeader';
import { OrganiserMembers } from '../components/OrganiserMembers';

function PlayerMembers({ squadId }: { squadId: string }): ReactNode {
  const membersQuery = useMembers(squadId);
  const members = membersQuery.data;

  if (members === undefined) {
    return <MembersFallback queries={[membersQuery]} />;
  }
  return (
    <MemberList
      members={members}
      header={<MembersHeader memberCount={members.length} />}
      renderRow={member => <MemberRow member={member} />}
    />
  );
}

export function MembersTab(): ReactNode {
  const squad = useCurrentSquad();
  return squad.role === 'organiser' ? (
    <OrganiserMembers squadId={squad.id} />
  ) : (
    <PlayerMembers squadId={squad.id} />
  );
}
