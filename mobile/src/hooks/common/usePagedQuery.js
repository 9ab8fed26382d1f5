import { useInfiniteQuery } from './useQuery';

export const itemsOf = data => data.pages.flatMap(page => page.items);

/** A paged list whose `data` is the items loaded so far. */
export const usePagedQuery = (subject, params, list, options) =>
  useInfiniteQuery({
    queryKey: [subject, params],
    queryFn: ({ pageParam }) => list({ ...params, cursor: pageParam ?? undefined }),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    select: itemsOf,
    ...options,
  });
