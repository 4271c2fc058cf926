import { useTranslation } from 'react-i18next';

import { usePlatform } from '@platform/context';
import { useShowToast } from '@ui/shared/components/overlays/ToastProvider';

/** Returns a function that copies `text`, and confirms it with "`label` copied". */
export function useCopyText(): (label: string, text: string) => void {
  const { t } = useTranslation();
  const { clipboard, haptics } = usePlatform();
  const showToast = useShowToast();
  return (label, text) => {
    clipboard.copyText(text);
    haptics.playSelection();
    showToast({ message: t('common.copied', { label }) });
  };
}
