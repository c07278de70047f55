export const notifications = {
  title: 'Notifications',
  unreadCount: { one: 'Notifications, 1 unread', other: 'Notifications, %{count} unread' },
  new: 'New',
  emptyTitle: 'Nothing new',
  emptyMessage: 'News about your gifts, reservations and events will show up here.',
  enable: 'Turn on notifications',
  enableHint: 'For event reminders and gifts',
  primerTitle: 'Do not miss your night',
  primerReason:
    'We remind you before an event starts and before your cover credit lapses, and tell you about gifts and reservations.',
  channels: { updates: 'Gifts, reservations and events', reminders: 'Reminders' },
  eventReminder: 'Starts at %{time} at %{venue}. Your ticket opens with no signal.',
  creditReminderTitle: 'You have %{amount} left to consume',
  creditReminder: 'Use it at %{venue} before %{time}.',
};
