import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Squad } from '@domain/contracts';
import { Button, CardList, CentredHeading, IconTile, ListRow, Sheet } from '@ui/shared/components';
import { getSportStyle } from '@ui/shared/theme/sports';

type OrganisedSquadsSheetProps = { squads: Squad[]; isOpen: boolean; onClose: () => void };

/** Lists the squads that block account deletion. Each row opens that squad's settings. */
export function OrganisedSquadsSheet({
  squads,
  isOpen,
  onClose,
}: OrganisedSquadsSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = t('profile.deletion.blockedTitle', { count: squads.length });

  function openSquadSettings(squadId: string): void {
    onClose();
    navigation.navigate('Squad', { squadId, screen: 'Settings' });
  }

  return (
    <Sheet isOpen={isOpen} label={title} onClose={onClose}>
      <CentredHeading
        title={title}
        message={t('profile.deletion.blockedMessage', { count: squads.length })}
      />
      <CardList>
        {squads.map(({ id, name, sport, memberCount }) => (
          <ListRow
            key={id}
            leading={<IconTile icon={getSportStyle(sport).icon} />}
            title={name}
            subtitle={t('home.sportAndMembers', { sport, count: memberCount })}
            hasChevron
            onPress={() => openSquadSettings(id)}
          />
        ))}
      </CardList>
      <Button label={t('common.notNow')} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
