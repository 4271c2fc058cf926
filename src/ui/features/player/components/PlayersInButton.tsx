import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCurrentUser } from '@data/queries/currentUser';
import { listPlayersIn } from '@domain/attendance';
import type { Fixture } from '@domain/contracts';
import { describeAttendance } from '@ui/features/fixture/describeFixture';
import { AvatarStack, ListRow, Sheet, Touchable } from '@ui/shared/components';
import { heights } from '@ui/shared/theme';

import { PlayersInList } from './PlayersInList';

type PlayersInButtonProps = { fixture: Fixture; variant: 'avatars' | 'row' };

/** Shows the avatars of the players who are in, and opens a sheet of their names. */
export function PlayersInButton({ fixture, variant }: PlayersInButtonProps): ReactNode {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t(
    `player.playersIn.${fixture.status === 'completed' ? 'completedTitle' : 'title'}`,
  );
  const attendance = describeAttendance(fixture);
  const players = listPlayersIn(fixture, user).map(({ attendeeId, userId, name }) => ({
    id: userId ?? attendeeId,
    name,
    isCurrentUser: userId === user.id,
  }));

  return (
    <>
      {variant === 'row' && (
        <ListRow
          hasChevron
          title={title}
          trailing={<AvatarStack people={players} />}
          accessibilityDetail={attendance}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {variant === 'avatars' && players.length > 0 && (
        <Touchable
          label={t('player.playersIn.open', { title, attendance })}
          onPress={() => setIsSheetOpen(true)}
          style={styles.avatars}
        >
          <AvatarStack people={players} />
        </Touchable>
      )}
      <Sheet isOpen={isSheetOpen} label={title} onClose={() => setIsSheetOpen(false)}>
        <PlayersInList fixture={fixture} title={title} players={players} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  avatars: {
    minWidth: heights.touchTarget,
    minHeight: heights.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
