import { mapPages, patchQuery } from '../../api/queryClient';

/** Puts a new or changed message into a cached newest-first list, in the server's order. */
export const putMessage = (queryKey, message) =>
  patchQuery(queryKey, data => {
    const isKnown = data.pages.some(page => page.items.some(({ id }) => id === message.id));
    return mapPages(data, (items, pageIndex) => {
      if (isKnown) return items.map(item => (item.id === message.id ? message : item));
      return pageIndex === 0 ? [message, ...items].sort((a, b) => b.seq - a.seq) : items;
    });
  });
