import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  Card,
  CentredHeading,
  PitchIllustration,
  type PitchIllustrationProps,
} from '@ui/shared/components';
import { radii, spacing } from '@ui/shared/theme';

const ILLUSTRATIONS = {
  cancelled: { icon: 'calendar-remove', tone: 'error' },
  completed: { icon: 'flag-checkered' },
} as const satisfies Record<string, PitchIllustrationProps>;

type GuestQrClosedCardProps = { status: keyof typeof ILLUSTRATIONS; onBack: () => void };

/** Replaces the QR code once the guest page has stopped showing the payment details. */
export function GuestQrClosedCard({ status, onBack }: GuestQrClosedCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <PitchIllustration {...ILLUSTRATIONS[status]} />
      <CentredHeading
        title={t(`guests.qr.${status}.title`)}
        message={t(`guests.qr.${status}.message`)}
      />
      <Button label={t('guests.qr.backToFixture')} onPress={onBack} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.xl,
    marginVertical: 'auto',
    paddingTop: spacing.xl,
    borderRadius: radii.sheet,
  },
});
