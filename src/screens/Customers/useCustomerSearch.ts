import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useState } from 'react';

import {
  type CustomerSearchResult,
  type CustomerSummary,
  useListCustomerSummariesQuery,
  useSearchCustomersQuery,
} from '../../services/api';
import { useAppSelector, useIsOffline } from '../../store/hooks';
import { isNameMatch } from '../../utils/names';

const DEBOUNCE_DELAY_MS = 120;

export interface CustomerSearch {
  /** The text that was last sent. */
  query: string;
  source: 'recent' | 'recentMatches' | 'all' | 'matches';
  /** Undefined while there is nothing to show but `error` or a spinner. */
  result: CustomerSearchResult | undefined;
  error?: unknown;
  refetch(): PromiseLike<unknown>;
}

function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return debouncedText;
}

function isTermMatch(customer: CustomerSummary, term: string): boolean {
  const isNumber = /^[\d()+.#-]+$/.test(term);
  const digits = term.replace(/\D/g, '');
  return (
    isNameMatch(customer.name, term) ||
    isNameMatch(customer.chart_no, term.replace('#', '')) ||
    (isNumber && customer.phone.replace(/\D/g, '').includes(digits))
  );
}

/**
 * Searches for `text`. A blank one lists the recently opened charts, or else all customers.
 * Offline, it searches the recently opened charts, which are the ones stored on the device.
 */
export function useCustomerSearch(text: string): CustomerSearch {
  const query = useDebouncedText(text.trim());
  const recentCustomers = useAppSelector(
    state => state.recentCustomers.customers,
  );
  const isOffline = useIsOffline();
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
  const recentMatches = isOffline
    ? recentCustomers.filter(customer =>
        query.split(/\s+/).every(term => isTermMatch(customer, term)),
      )
    : [];
  if (recentMatches.length > 0) {
    return {
      query,
      source: 'recentMatches',
      result: { customers: recentMatches, has_more: false },
      refetch: search.refetch,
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
