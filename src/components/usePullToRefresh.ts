import { useState } from 'react';

/** Returns a list's refresh props. The spinner shows for the user's pull, not for live refetches. */
export function usePullToRefresh(refetch: () => PromiseLike<unknown>): {
  refreshing: boolean;
  onRefresh(): void;
} {
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    async onRefresh() {
      setRefreshing(true);
      await refetch();
      setRefreshing(false);
    },
  };
}
