import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsServerReachable } from '@data/connectivity';
import { colors, spacing } from '@ui/shared/theme';

import { Row } from '../layout/Flex';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';

export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  if (useIsServerReachable()) {
    return null;
  }
  return (
    <Row aria-live="polite" justify="center" style={styles.banner}>
      <Icon name="cloud-off-outline" size={18} color="warningText" />
      <Text variant="caption" color="warningText">
        {t('common.offlineBanner')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: spacing.sm, backgroundColor: colors.warningContainer },
});
