import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Fixture } from '@domain/contracts';
import { formatPence } from '@domain/money';
import { describeFee } from '@ui/features/fixture/describeFixture';
import { Button, Column, QrCode, Row, Text } from '@ui/shared/components';
import { formatDateTime, formatRelativeDateTime } from '@ui/shared/format/dates';
import { useCopyText } from '@ui/shared/hooks/useCopyText';
import { useCurrentTime } from '@ui/shared/hooks/useCurrentTime';
import { useShareText } from '@ui/shared/hooks/useShareText';

import { useQrCodeSize } from '../hooks/useQrCodeSize';

type GuestQrContentProps = { fixture: Fixture; guestUrl: string };

export function GuestQrContent({ fixture, guestUrl }: GuestQrContentProps): ReactNode {
  const { t } = useTranslation();
  const shareText = useShareText();
  const now = useCurrentTime();
  const copyText = useCopyText();
  const codeSize = useQrCodeSize();
  const { squadName, venueName, kickoffAt, feePence } = fixture;
  const isFree = feePence === 0;

  function shareGuestUrl(): void {
    const kickoff = formatDateTime(kickoffAt);
    const fee = describeFee(fixture);
    shareText(t('guests.qr.sharedText', { squadName, kickoff, venueName, fee, url: guestUrl }));
  }

  return (
    <>
      <Column gap="xl" justify="center" style={styles.body}>
        <Column gap="xs">
          <Text variant="display" role="heading" color="onHeader" align="center">
            {isFree
              ? t('guests.qr.scanForDetails')
              : t('guests.qr.scanToPay', { amount: formatPence(feePence) })}
          </Text>
          <Text color="onHeaderSecondary" align="center">
            {t(isFree ? 'guests.qr.freeInstructions' : 'guests.qr.instructions')}
          </Text>
        </Column>
        <QrCode url={guestUrl} label={t('guests.qr.codeLabel')} size={codeSize} />
        <Column gap="xs">
          <Text variant="label" color="onHeader" align="center">
            {t('guests.qr.summary', { squadName, kickoff: formatRelativeDateTime(kickoffAt, now) })}
          </Text>
          <Text selectable variant="badge" color="onHeaderSecondary" align="center">
            {guestUrl}
          </Text>
        </Column>
      </Column>
      <Row>
        <Column isFlexible>
          <Button
            label={t('guests.qr.copyLink')}
            icon="content-copy"
            variant="onHeader"
            onPress={() => copyText(t('guests.qr.link'), guestUrl)}
          />
        </Column>
        <Column isFlexible>
          <Button
            label={t('guests.qr.share')}
            icon="share-variant-outline"
            variant="onHeader"
            onPress={shareGuestUrl}
          />
        </Column>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1 },
});
