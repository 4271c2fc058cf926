import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../primitives/Badge';

export function SyncBadge(): ReactNode {
  const { t } = useTranslation();
  return <Badge icon="sync" label={t('common.waitingToSync')} />;
}
