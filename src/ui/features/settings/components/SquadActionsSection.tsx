import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Squad } from '@domain/contracts';
import { formatPence } from '@domain/money';
import { ActionRow, CardList, Section, SyncBadge } from '@ui/shared/components';

import { useUnsyncedSquadFields } from '../hooks/useUnsyncedSquadFields';
import { DeleteSquadSheet } from './DeleteSquadSheet';

export function SquadActionsSection({ squad }: { squad: Squad }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
  const isUnsynced = useUnsyncedSquadFields(squad.id).some(field => field !== 'reminderLeadHours');

  return (
    <Section title={t('settings.squadSection')} trailing={isUnsynced && <SyncBadge />}>
      <CardList>
        <ActionRow
          icon="pencil-outline"
          label={t('settings.editSquad')}
          value={formatPence(squad.defaultFeePence)}
          trailingIcon="chevron-right"
          onPress={() => navigation.navigate('EditSquad', { squadId: squad.id })}
        />
        <ActionRow
          icon="account-switch-outline"
          label={t('settings.handOver.action')}
          trailingIcon="chevron-right"
          onPress={() => navigation.navigate('HandOverSquad', { squadId: squad.id })}
        />
        <ActionRow
          icon="trash-can-outline"
          label={t('settings.delete.action')}
          variant="destructive"
          onPress={() => setIsDeleteSheetOpen(true)}
        />
      </CardList>
      <DeleteSquadSheet
        squad={squad}
        isOpen={isDeleteSheetOpen}
        onClose={() => setIsDeleteSheetOpen(false)}
      />
    </Section>
  );
}
