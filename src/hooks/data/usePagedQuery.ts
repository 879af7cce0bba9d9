import {
  infiniteQueryOptions,
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
} from '@tanstack/react-query';
import type { Page } from '@/lib/db/rows';

const PAGE_SIZE = 20;

function flattenPages<Row>(data: InfiniteData<Row[]>): Row[] {
  return data.pages.flat();
}

export function createPagedQueryOptions<Row>(queryKey: QueryKey, fetchPage: (page: Page) => Promise<Row[]>) {
  return infiniteQueryOptions({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage({ limit: PAGE_SIZE, offset: pageParam }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) => (lastPage.length === PAGE_SIZE ? pages.length * PAGE_SIZE : null),
    select: flattenPages<Row>,
    placeholderData: keepPreviousData,
  });
}

export function usePagedQuery<Row>(options: ReturnType<typeof createPagedQueryOptions<Row>>) {
  const query = useInfiniteQuery(options);

  function loadNextPage() {
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  }

  return { query, loadNextPage };
}
