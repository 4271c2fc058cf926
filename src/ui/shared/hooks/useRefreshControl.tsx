import { useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { colors } from '@ui/shared/theme';

/** Returns a pull-to-refresh control that refetches every mounted query. */
export function useRefreshControl(): ReactElement<RefreshControlProps> {
  const queryClient = useQueryClient();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshQueries(): Promise<void> {
    setIsRefreshing(true);
    await queryClient.invalidateQueries();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshQueries}
      tintColor={colors.successFill}
      colors={[colors.primary]}
    />
  );
}
