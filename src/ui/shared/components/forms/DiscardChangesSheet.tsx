import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../overlays/ConfirmSheet';

type DiscardChangesSheetProps = { isOpen: boolean; onConfirm: () => void; onClose: () => void };

export function DiscardChangesSheet(props: DiscardChangesSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      isDestructive
      icon="pencil-off-outline"
      title={t('forms.discard.title')}
      message={t('forms.discard.message')}
      confirmLabel={t('forms.discard.confirm')}
      cancelLabel={t('forms.discard.cancel')}
      {...props}
    />
  );
}
