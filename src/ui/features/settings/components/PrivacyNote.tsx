import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, Row, Text } from '@ui/shared/components';

export function PrivacyNote(): ReactNode {
  const { t } = useTranslation();
  return (
    <Row align="flex-start">
      <Icon name="shield-lock-outline" size={18} color="textSecondary" />
      <Text variant="caption" color="textSecondary">
        {t('settings.payment.privacy')}
      </Text>
    </Row>
  );
}
