import { format } from 'date-fns/format';
import { useTranslation } from 'react-i18next';

import { useDownloadLedgerCsv } from '@data/queries/ledgerCsv';
import type { Squad } from '@domain/contracts';
import { usePlatform } from '@platform/context';
import { useShowToast } from '@ui/shared/components';
import { describeError } from '@ui/shared/format/errors';

/** Returns a function that downloads the squad's CSV and opens the share sheet with it. */
export function useExportLedger(squad: Squad): () => Promise<void> {
  const { t } = useTranslation();
  const { clock, share } = usePlatform();
  const showToast = useShowToast();
  const download = useDownloadLedgerCsv(squad.id);

  return async () => {
    if (download.isPending) {
      return;
    }
    const date = format(clock.getTime(), 'yyyy-MM-dd');
    try {
      await share.shareFile({
        fileName: t('balances.exportFileName', { squadName: squad.name, date }),
        mimeType: 'text/csv',
        bytes: new Uint8Array(await download.mutateAsync()),
      });
    } catch (error) {
      showToast({ message: describeError(error), isError: true });
    }
  };
}
