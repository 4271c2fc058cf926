import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Card, Row, Text } from '@ui/shared/components';
import { spacing } from '@ui/shared/theme';

import { useAvailabilityChanges } from '../../hooks/useAvailabilityChanges';
import type { AttendeeProps } from '../../types';

export function OwnAvailabilityCard({ fixture, attendee }: AttendeeProps): ReactNode {
  const { t } = useTranslation();
  const { setAvailability } = useAvailabilityChanges(fixture, attendee);
  return (
    <Card style={styles.card}>
      <Row justify="space-between">
        <Text variant="labelSmall">{t('ledger.ownReply.question')}</Text>
        <Row>
          <Button
            label={t('ledger.ownReply.in')}
            variant="tonal"
            size="small"
            onPress={() => setAvailability('in')}
          />
          <Button
            label={t('ledger.ownReply.out')}
            variant="secondary"
            size="small"
            onPress={() => setAvailability('out')}
          />
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm, paddingRight: spacing.sm },
});
