import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlatform } from '@platform/context';
import { usePushPermission } from '@ui/features/notifications/hooks/usePushPermission';
import {
  Badge,
  Button,
  Card,
  Column,
  Icon,
  Notice,
  Row,
  Skeleton,
  Text,
} from '@ui/shared/components';

const STATUS_STYLES = {
  on: { icon: 'bell-ring-outline', noteIcon: 'cellphone-check', tone: 'success' },
  off: { icon: 'bell-off-outline', noteIcon: 'email-outline', tone: 'warning' },
} as const;

export function PushPermissionCard(): ReactNode {
  const { t } = useTranslation();
  const { links } = usePlatform();
  const { permission, requestPermission } = usePushPermission();
  if (permission === undefined) {
    return <Skeleton height={190} />;
  }
  const status = permission === 'granted' ? 'on' : 'off';
  const { icon, noteIcon, tone } = STATUS_STYLES[status];
  const canPrompt = permission === 'undetermined';

  return (
    <Card>
      <Row gap="md">
        <Icon name={icon} color="primary" />
        <Column isFlexible>
          <Text variant="label">{t('profile.push.label')}</Text>
        </Column>
        <Badge label={t(`profile.push.${status}`)} tone={tone} />
      </Row>
      <Notice icon={noteIcon} tone={tone} message={t(`profile.push.${status}Note`)} />
      <Button
        label={t(canPrompt ? 'notifications.permission.allow' : 'profile.push.openSettings')}
        variant={canPrompt ? 'primary' : 'secondary'}
        size="small"
        onPress={canPrompt ? requestPermission : () => links.openAppSettings()}
      />
    </Card>
  );
}
