import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { palette } from '../tokens';

/** Spins only for a pull by hand, not for refetches in the background. */
export function useRefreshControl(onRefresh?: () => Promise<unknown>): ReactElement<RefreshControlProps> | undefined {
  const [refreshing, setRefreshing] = useState(false);
  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={refreshing}
      tintColor={palette.action}
      colors={[palette.action]}
      progressBackgroundColor={palette.raised}
      onRefresh={() => {
        setRefreshing(true);
        void onRefresh().finally(() => setRefreshing(false));
      }}
    />
  );
}
