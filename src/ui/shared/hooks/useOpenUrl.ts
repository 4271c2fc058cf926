import { useTranslation } from 'react-i18next';

import { usePlatform } from '@platform/context';
import { useShowToast } from '@ui/shared/components/overlays/ToastProvider';

export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const { links } = usePlatform();
  const showToast = useShowToast();
  return url => {
    links.openUrl(url).catch(() => showToast({ message: t('errors.noApp'), isError: true }));
  };
}
