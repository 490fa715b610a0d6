import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useRuntime } from './useRuntime';
import { useColors } from './useTheme';
import { requestSync } from '../services/sync/scheduler';

/** Pull to refresh. Pass the result as the `refreshControl` of a list. */
export function useSyncRefreshControl(): ReactElement<RefreshControlProps> {
  const runtime = useRuntime();
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    await requestSync(runtime, 'manual');
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.secondary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
    />
  );
}
