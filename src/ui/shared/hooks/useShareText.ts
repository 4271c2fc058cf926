import { useTranslation } from 'react-i18next';

import { usePlatform } from '@platform/context';
import { useShowToast } from '@ui/shared/components/overlays/ToastProvider';

export function useShareText(): (text: string) => void {
  const { t } = useTranslation();
  const { share } = usePlatform();
  const showToast = useShowToast();
  return text => {
    share.shareText(text).catch(() => showToast({ message: t('errors.share'), isError: true }));
  };
}
