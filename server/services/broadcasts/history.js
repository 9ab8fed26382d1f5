export const listBroadcasts = (scope, page) =>
  scope.broadcasts.page({ orderBy: ['createdAt', 'id'], descending: true }, page);

export const getBroadcast = (scope, id) => scope.broadcasts.get(id);
