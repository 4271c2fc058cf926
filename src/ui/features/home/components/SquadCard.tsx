import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { NewSquad, Squad } from '@domain/contracts';
import {
  Badge,
  type BadgeProps,
  CardList,
  Column,
  IconTile,
  Row,
  SyncBadge,
  Text,
  Touchable,
} from '@ui/shared/components';
import { formatRelativeDateTime } from '@ui/shared/format/dates';
import { useCurrentTime } from '@ui/shared/hooks/useCurrentTime';
import { getSportStyle } from '@ui/shared/theme/sports';

import { SquadSyncBadge } from './SquadSyncBadge';

type SquadSummaryProps = { squad: Squad | NewSquad; subtitle: string; children: ReactNode };

/** The badges in `children` wrap below the texts when one line cannot hold both. */
function SquadSummary({ squad, subtitle, children }: SquadSummaryProps): ReactNode {
  return (
    <Row gap="md" style={styles.summary}>
      <IconTile icon={getSportStyle(squad.sport).icon} />
      <Row isFlexible canWrap gap="xs">
        <Column style={styles.texts}>
          <Text variant="label" numberOfLines={2}>
            {squad.name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        </Column>
        {children}
      </Row>
    </Row>
  );
}

export type SquadCardProps = {
  squad: Squad;
  balance: BadgeProps;
  /** The `FixtureShortcut` rows below the summary. */
  children: ReactNode;
};

export function SquadCard({ squad, balance, children }: SquadCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useCurrentTime();
  const subtitle = squad.nextFixture
    ? formatRelativeDateTime(squad.nextFixture.kickoffAt, now)
    : t('home.noFixture');

  return (
    <CardList>
      <Touchable
        label={[squad.name, subtitle, balance.label].join(', ')}
        onPress={() => navigation.navigate('Squad', { squadId: squad.id, screen: 'Fixtures' })}
      >
        <SquadSummary squad={squad} subtitle={subtitle}>
          <Badge {...balance} />
          <SquadSyncBadge squadId={squad.id} />
        </SquadSummary>
      </Touchable>
      {children}
    </CardList>
  );
}

export function UnsyncedSquadCard({ squad }: { squad: NewSquad }): ReactNode {
  return (
    <CardList>
      <SquadSummary squad={squad} subtitle={squad.sport}>
        <SyncBadge />
      </SquadSummary>
    </CardList>
  );
}

const styles = StyleSheet.create({
  summary: { padding: 14 },
  texts: { flexGrow: 1, maxWidth: '100%' },
});
