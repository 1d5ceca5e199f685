import { useEffect, useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';

import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { AppThunk, RootState } from '../../store/types';

interface PageResult<Item> {
  data?: { items: Item[]; next_cursor: string | null };
  error?: unknown;
}

/** A generated query endpoint that takes `cursor` and returns `{items, next_cursor}`. */
interface PagedEndpoint<Args, Item> {
  select(args: NoInfer<Args>): (state: RootState) => PageResult<Item>;
  initiate(
    args: Args,
    options?: { subscribe?: boolean; forceRefetch?: boolean },
  ): AppThunk<PromiseLike<unknown> & { unsubscribe(): void }>;
}

type Page<Item> = PageResult<Item> & { cursor: string | undefined };

export interface PagedQuery<Item> {
  /** Undefined until the first page for the current arguments has loaded. */
  items: Item[] | undefined;
  /** The error of the page that could not be loaded, if any. */
  error: unknown;
  hasNextPage: boolean;
  fetchNextPage(): void;
  refetch(): Promise<unknown>;
}

/** Follows `next_cursor` through the query cache, up to `pageCount` pages or the first missing one. */
function selectPages<Args, Item>(
  state: RootState,
  endpoint: PagedEndpoint<Args, Item>,
  args: Args,
  pageCount: number,
): Page<Item>[] {
  const pages: Page<Item>[] = [];
  let cursor: string | undefined;
  do {
    const { data, error } = endpoint.select({ ...args, cursor })(state);
    pages.push({ cursor, data, error });
    cursor = data?.next_cursor ?? undefined;
  } while (cursor !== undefined && pages.length < pageCount);
  return pages;
}

function arePagesEqual<Item>(left: Page<Item>[], right: Page<Item>[]): boolean {
  return (
    left.length === right.length &&
    left.every((page, index) => shallowEqual(page, right[index]))
  );
}

/**
 * Reads a keyset-paginated list. Each page is an ordinary cache entry of `endpoint`, so stream
 * events refetch it, and the first page's cache key is `args` itself.
 */
export function usePagedQuery<Args extends { cursor?: string }, Item>(
  endpoint: PagedEndpoint<Args, Item>,
  args: NoInfer<Args>,
): PagedQuery<Item> {
  const dispatch = useAppDispatch();
  const [request, setRequest] = useState({ args, pageCount: 1 });
  const [settledItems, setSettledItems] = useState<Item[]>();
  const isCurrent = JSON.stringify(request.args) === JSON.stringify(args);

  const pages = useAppSelector(
    state => selectPages(state, endpoint, request.args, request.pageCount),
    arePagesEqual,
  );
  const cursors = pages.map(page => page.cursor);
  // A string, so that the effect below runs only when a page's arguments change.
  const pageArgsJson = JSON.stringify(
    cursors.map(cursor => ({ ...request.args, cursor })),
  );
  useEffect(() => {
    const pageArgs: Args[] = JSON.parse(pageArgsJson);
    const subscriptions = pageArgs.map(entry =>
      dispatch(endpoint.initiate(entry)),
    );
    return () => subscriptions.forEach(entry => entry.unsubscribe());
  }, [dispatch, endpoint, pageArgsJson]);

  const loadedItems = useMemo(
    () => pages[0]?.data && pages.flatMap(page => page.data?.items ?? []),
    [pages],
  );
  const lastPage = pages[pages.length - 1];
  const isLastPageLoading = !lastPage?.data && !lastPage?.error;
  // A new row changes every later cursor. Showing the settled items until those pages have
  // reloaded keeps the scroll position.
  if (!isCurrent) {
    setRequest({ args, pageCount: 1 });
    setSettledItems(undefined);
  } else if (!isLastPageLoading && settledItems !== loadedItems) {
    setSettledItems(loadedItems);
  }

  const currentItems = isLastPageLoading ? settledItems : loadedItems;
  return {
    items: isCurrent ? currentItems : undefined,
    error: lastPage?.data ? undefined : lastPage?.error,
    hasNextPage: lastPage?.data?.next_cursor !== null,
    fetchNextPage() {
      if (lastPage?.data?.next_cursor) {
        setRequest({ ...request, pageCount: pages.length + 1 });
      }
    },
    refetch: () =>
      Promise.all(
        cursors.map(cursor =>
          dispatch(
            endpoint.initiate(
              { ...request.args, cursor },
              { subscribe: false, forceRefetch: true },
            ),
          ),
        ),
      ),
  };
}
