export const explore = {
  title: 'Explore',
  emptyTitle: 'No venues yet',
  emptyMessage: 'Clubs, bars and restaurants appear here as they join.',
};
