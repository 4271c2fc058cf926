import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getFirstName } from '@domain/names';
import { Card, CentredHeading, PitchIllustration } from '@ui/shared/components';
import { spacing } from '@ui/shared/theme';

export function CancellationCard({ organiserName }: { organiserName: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <PitchIllustration icon="calendar-remove" tone="error" />
      <CentredHeading
        title={t('player.cancellation.title')}
        message={t('player.cancellation.message', { organiser: getFirstName(organiserName) })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xl },
});
