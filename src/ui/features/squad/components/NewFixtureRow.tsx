import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { RepeatedFixture } from '@domain/fixtureList';
import { describeFee } from '@ui/features/fixture/describeFixture';
import { Badge, Column, DateTile, Row, SyncBadge, Text } from '@ui/shared/components';
import { formatWeekdayTime } from '@ui/shared/format/dates';
import { useCurrentTime } from '@ui/shared/hooks/useCurrentTime';

type NewFixtureRowProps = { fixture: RepeatedFixture; isUnsynced?: boolean };

/** A fixture that the server has not stored yet, so it does not open. */
export function NewFixtureRow({ fixture, isUnsynced = false }: NewFixtureRowProps): ReactNode {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const { kickoffAt, venueName, capacity = null, notes = '' } = fixture;
  return (
    <Column gap="md" style={styles.container}>
      <Row gap="md">
        <DateTile timestamp={kickoffAt} isUpcoming />
        <Column isFlexible>
          <Text variant="label">{formatWeekdayTime(kickoffAt, now)}</Text>
          <Text variant="caption" color="textSecondary">
            {venueName}
          </Text>
        </Column>
      </Row>
      <Row canWrap>
        {isUnsynced && <SyncBadge />}
        <Badge label={describeFee(fixture)} tone="primary" />
        {capacity !== null && <Badge label={t('squad.places', { capacity })} tone="primary" />}
      </Row>
      {notes !== '' && (
        <Text variant="caption" color="textSecondary" numberOfLines={3}>
          {notes}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { padding: 14 },
});
