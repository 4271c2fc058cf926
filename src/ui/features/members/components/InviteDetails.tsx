import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Invite } from '@domain/contracts';
import { formatInGroupsOfFour } from '@domain/grouping';
import { Button, Column, Icon, QrCode, Skeleton, Text, Touchable } from '@ui/shared/components';
import { useCopyText } from '@ui/shared/hooks/useCopyText';
import { useShareText } from '@ui/shared/hooks/useShareText';
import { colors, heights, radii, spacing } from '@ui/shared/theme';

const QR_CODE_SIZE = 208;

type InviteDetailsProps = { invite: Invite; squadName: string; onRegenerate: () => void };

export function InviteDetails({ invite, squadName, onRegenerate }: InviteDetailsProps): ReactNode {
  const { t } = useTranslation();
  const shareText = useShareText();
  const copyText = useCopyText();
  const code = formatInGroupsOfFour(invite.code);
  const sharedText = t('members.invite.shareText', { squadName, url: invite.url, code });

  return (
    <>
      <QrCode url={invite.url} label={t('members.invite.qrCode')} size={QR_CODE_SIZE} />
      <Touchable
        label={t('members.invite.copyCode', { code })}
        onPress={() => copyText(t('members.invite.code'), invite.code)}
        style={styles.copyButton}
      >
        <Text variant="title" style={styles.code}>
          {code}
        </Text>
        <Icon name="content-copy" size={20} color="primary" />
      </Touchable>
      <Button
        label={t('members.invite.share')}
        icon="share-variant-outline"
        onPress={() => shareText(sharedText)}
      />
      <Button
        label={t('members.regenerate.action')}
        icon="refresh"
        variant="secondary"
        onPress={onRegenerate}
      />
    </>
  );
}

export function InviteSkeleton(): ReactNode {
  return (
    <Column gap="md" align="center">
      <Skeleton width={QR_CODE_SIZE} height={QR_CODE_SIZE} radius="sheet" />
      <Skeleton height={heights.button} radius="button" />
      <Skeleton height={heights.button} radius="button" />
      <Skeleton height={heights.button} radius="button" />
    </Column>
  );
}

const styles = StyleSheet.create({
  copyButton: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: heights.button,
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.surfaceVariant,
  },
  code: { letterSpacing: 3 },
});
