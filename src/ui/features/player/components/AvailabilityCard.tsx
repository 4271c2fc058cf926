import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { isFixtureFull } from '@domain/attendance';
import type { Attendee, Fixture } from '@domain/contracts';
import { Card, Column, Notice, Row, SyncBadge, Text } from '@ui/shared/components';
import { heights, spacing } from '@ui/shared/theme';

import { useIsActionUnsynced, usePlayerActions } from '../hooks/usePlayerActions';
import { AvailabilityOption } from './AvailabilityOption';
import { PlayersInButton } from './PlayersInButton';

type AvailabilityCardProps = { fixture: Fixture; attendee: Attendee };

export function AvailabilityCard({ fixture, attendee }: AvailabilityCardProps): ReactNode {
  const { t } = useTranslation();
  const { setAvailability } = usePlayerActions(fixture, attendee);
  const isUnsynced = useIsActionUnsynced('setOwnAvailability', attendee.id);
  const { availability } = attendee;
  const isBlockedByCapacity = availability !== 'in' && isFixtureFull(fixture);

  return (
    <Card style={styles.card}>
      <Column gap="xs">
        <Row justify="space-between" style={styles.header}>
          <Text variant="heading" role="heading">
            {t('player.question')}
          </Text>
          <PlayersInButton fixture={fixture} variant="avatars" />
        </Row>
        <Row role="radiogroup" aria-label={t('player.question')}>
          <AvailabilityOption
            availability="in"
            isSelected={availability === 'in'}
            isDisabled={isBlockedByCapacity}
            onPress={() => setAvailability('in')}
          />
          <AvailabilityOption
            availability="out"
            isSelected={availability === 'out'}
            onPress={() => setAvailability('out')}
          />
        </Row>
      </Column>
      {isBlockedByCapacity && (
        <Notice
          icon="account-group-outline"
          tone="warning"
          title={t('errors.codes.fixture_full')}
          message={t(`player.fullMessage.${availability}`)}
        />
      )}
      {isUnsynced && (
        <Row justify="center">
          <SyncBadge />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.sm },
  header: { minHeight: heights.touchTarget },
});
