import { usePagedQuery } from '../common/usePagedQuery';

const PAGE_SIZE = 50;

// A conversation's seqs have no gaps, so a page can be named by its first one.
const pagesFrom = (block, list) => ({
  initialPageParam: block,
  queryFn: ({ pageParam: first }) =>
    list({ fromSeq: Math.max(first, 0), toSeq: first + PAGE_SIZE - 1 }),
  getNextPageParam: (_page, _pages, first) => (first > 1 ? first - PAGE_SIZE : null),
  getPreviousPageParam: ({ items }, _pages, first) =>
    items[0]?.seq === first + PAGE_SIZE - 1 ? first + PAGE_SIZE : null,
  gcTime: 0,
});

/** The first seq of a page around an old message, or undefined if the newest page has it. */
export const blockAround = (seq, lastSeq) =>
  seq <= lastSeq - PAGE_SIZE / 2 ? seq - PAGE_SIZE / 2 : undefined;

/** A conversation's messages, newest first. With a `block` they start there, not at its end. */
export function useMessagePages(subject, params, block, list) {
  const isOld = block !== undefined;
  return usePagedQuery(
    subject,
    { ...params, ...(isOld && { block }) },
    ({ cursor }) => list({ cursor }),
    isOld && pagesFrom(block, list),
  );
}
