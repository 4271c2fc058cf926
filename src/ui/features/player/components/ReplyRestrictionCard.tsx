import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Fixture } from '@domain/contracts';
import type { ReplyRestriction } from '@domain/playerStatus';
import { Column, Divider, MessageCard } from '@ui/shared/components';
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
  return (
    <MessageCard {...describeReplyRestriction(fixture, restriction)}>
      {fixture.inCount > 0 && (
        <Column style={styles.footer}>
          <Divider />
          <PlayersInButton fixture={fixture} variant="row" />
        </Column>
      )}
    </MessageCard>
  );
}

const styles = StyleSheet.create({
  footer: { marginHorizontal: -spacing.lg, marginBottom: -spacing.lg },
});
