import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Column, Notice, Text } from '@ui/shared/components';

type ScheduleCardProps = { leadHours: number[]; description: string; children: ReactNode };

/** The frame that the editable and the read-only reminder schedule share. */
export function ScheduleCard({ leadHours, description, children }: ScheduleCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Column gap="sm">
        <Column>
          <Text variant="label">{t('settings.schedule.beforeKickoff')}</Text>
          <Text variant="caption" color="textSecondary">
            {leadHours.length === 0 ? t('settings.schedule.none') : description}
          </Text>
        </Column>
        {children}
        <Notice
          icon="shield-check-outline"
          title={t('settings.schedule.guardTitle')}
          message={t('settings.schedule.guardMessage')}
        />
      </Column>
    </Card>
  );
}
