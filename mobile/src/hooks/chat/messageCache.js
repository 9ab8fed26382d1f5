import { patchQuery } from '../../api/queryClient';

/** Puts a new or changed message into a cached newest-first list, in the server's order. */
export const putMessage = (queryKey, message) =>
  patchQuery(queryKey, data => {
    const isKnown = data.pages.some(page => page.items.some(({ id }) => id === message.id));
    const place = (items, pageIndex) => {
      if (isKnown) return items.map(item => (item.id === message.id ? message : item));
      return pageIndex === 0 ? [message, ...items].sort((a, b) => b.seq - a.seq) : items;
    };
    return {
      ...data,
      pages: data.pages.map((page, index) => ({ ...page, items: place(page.items, index) })),
    };
  });
