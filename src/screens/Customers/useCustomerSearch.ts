import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useState } from 'react';

import {
  type CustomerSearchResult,
  useListCustomerSummariesQuery,
  useSearchCustomersQuery,
} from '../../services/api';
import { useAppSelector } from '../../store/hooks';

const TYPING_DELAY_MS = 120;

export interface CustomerSearch {
  /** The text that was last sent. */
  query: string;
  source: 'recent' | 'all' | 'matches';
  /** Undefined while there is nothing to show but `error` or a spinner. */
  result: CustomerSearchResult | undefined;
  error?: unknown;
  refetch(): PromiseLike<unknown>;
}

function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), TYPING_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return debouncedText;
}

/** Searches for `text`. A blank one lists the recently opened charts, or else all customers. */
export function useCustomerSearch(text: string): CustomerSearch {
  const query = useDebouncedText(text.trim());
  const recentCustomers = useAppSelector(
    state => state.recentCustomers.customers,
  );
  const showsRecent = query === '' && recentCustomers.length > 0;

  // recentCustomersSlice stores the response. Sorting keeps the cache key when only the order changes.
  const ids = recentCustomers
    .map(customer => customer.id)
    .sort()
    .join(',');
  const recentQuery = useListCustomerSummariesQuery(
    showsRecent ? { ids } : skipToken,
  );
  const search = useSearchCustomersQuery(
    showsRecent ? skipToken : { q: query },
  );

  if (showsRecent) {
    return {
      query,
      source: 'recent',
      result: { customers: recentCustomers, has_more: false },
      refetch: recentQuery.refetch,
    };
  }
  // The previous rows stay while the next ones load, but a previous "no match" does not.
  const previousResult =
    !search.error && search.data?.customers.length ? search.data : undefined;
  return {
    query,
    source: query === '' ? 'all' : 'matches',
    result: search.currentData ?? previousResult,
    error: search.error,
    refetch: search.refetch,
  };
}
