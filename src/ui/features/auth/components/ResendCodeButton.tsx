import { millisecondsInSecond } from 'date-fns/constants';
import { type ReactNode, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePlatform } from '@platform/context';
import { Column, Text, TextButton } from '@ui/shared/components';
import { heights } from '@ui/shared/theme';

const RESEND_DELAY_MS = 30_000;

type ResendCodeButtonProps = { sentAt: number; isSending: boolean; onPress: () => void };

export function ResendCodeButton({ sentAt, isSending, onPress }: ResendCodeButtonProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = usePlatform();
  const remainingSeconds = useSyncExternalStore(clock.subscribe, () =>
    Math.max(0, Math.round((sentAt + RESEND_DELAY_MS - clock.getTime()) / millisecondsInSecond)),
  );

  if (remainingSeconds === 0 && !isSending) {
    return <TextButton label={t('auth.code.resend')} onPress={onPress} />;
  }
  const seconds = String(remainingSeconds).padStart(2, '0');
  return (
    <Column justify="center" style={styles.status}>
      <Text variant="caption" color="textSecondary" align="center" isTabular>
        {isSending ? t('auth.code.resending') : t('auth.code.resendCountdown', { seconds })}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  status: { minHeight: heights.touchTarget },
});
