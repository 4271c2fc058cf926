export const dates = {
  yesterday: 'Yesterday',
  today: 'Today',
  tomorrow: 'Tomorrow',
  atTime: 'at {{time}}',
  dayAtTime: '{{day}} at {{time}}',
  justNow: 'just now',
  minutesAgo: '{{minutes}} min ago',
  hoursAgo: '{{hours}} h ago',
  daysAgo: '{{days}} days ago',
} as const;
