import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Fixture } from '@domain/contracts';
import { describeAttendance } from '@ui/features/fixture/describeFixture';
import { Avatar, CardList, CentredHeading, Row, Text } from '@ui/shared/components';
import { spacing } from '@ui/shared/theme';

type PlayersInListProps = {
  fixture: Fixture;
  title: string;
  players: { id: string; name: string; isCurrentUser: boolean }[];
};

export function PlayersInList({ fixture, title, players }: PlayersInListProps): ReactNode {
  const { t } = useTranslation();
  const attendance = describeAttendance(fixture);
  const spareCapacity = fixture.capacity === null ? 0 : fixture.capacity - fixture.inCount;
  const message =
    fixture.status === 'scheduled' && spareCapacity > 0
      ? t('player.playersIn.placesLeft', { attendance, count: spareCapacity })
      : attendance;

  return (
    <>
      <CentredHeading title={title} message={message} />
      {/* The rows are not controls, so the list takes the focus to scroll with a keyboard. */}
      <CardList role="list" tabIndex={0}>
        {players.map(({ id, name, isCurrentUser }) => (
          <Row key={id} role="listitem" gap="md" style={styles.row}>
            <Avatar id={id} name={name} size={36} />
            <Text variant="label">
              {isCurrentUser ? t('player.playersIn.ownName', { name }) : name}
            </Text>
          </Row>
        ))}
      </CardList>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm, paddingHorizontal: spacing.md },
});
