export const notifications = {
  title: 'Notifications',
  markAllRead: 'Mark all as read',
  earlier: 'Earlier',
  unread: 'Unread',
  emptyTitle: 'No notifications yet',
  emptyMessage: 'Invitations, reminders and fixture changes will appear here.',
  backToSquads: 'Back to your squads',
  permission: {
    title: 'Never miss a game',
    message:
      'Get new fixtures, changes and payment reminders on your phone as they happen, instead of by email.',
    allow: 'Turn on notifications',
  },
} as const;
