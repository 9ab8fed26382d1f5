import { useState } from 'react';

/** For an editor: if a colleague deletes the thing, the query keeps it, and says that it `isDeleted`. */
export function useKeptIfDeleted(query) {
  const [kept, setKept] = useState(query.data);
  if (query.data && query.data !== kept) setKept(query.data);
  const isDeleted = Boolean(kept) && query.error?.code === 'not_found';
  return isDeleted ? { ...query, data: kept, error: null, isDeleted } : query;
}
