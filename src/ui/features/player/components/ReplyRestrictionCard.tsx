import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Fixture } from '@domain/contracts';
import type { ReplyRestriction } from '@domain/playerStatus';
import { CardList, Column, IconTile, Row, Text } from '@ui/shared/components';
import { spacing } from '@ui/shared/theme';

import { describeReplyRestriction } from '../describeReplyRestriction';
import { PlayersInButton } from './PlayersInButton';

type ReplyRestrictionCardProps = {
  fixture: Fixture;
  restriction: Exclude<ReplyRestriction, 'cancelled'>;
};

export function ReplyRestrictionCard({
  fixture,
  restriction,
}: ReplyRestrictionCardProps): ReactNode {
  const { icon, tone, title, message } = describeReplyRestriction(fixture, restriction);
  return (
    <CardList>
      <Row gap="md" style={styles.summary}>
        <IconTile icon={icon} tone={tone} />
        <Column isFlexible>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {message}
          </Text>
        </Column>
      </Row>
      {fixture.inCount > 0 && <PlayersInButton fixture={fixture} variant="row" />}
    </CardList>
  );
}

const styles = StyleSheet.create({
  summary: { paddingVertical: spacing.lg, paddingHorizontal: 14 },
});
